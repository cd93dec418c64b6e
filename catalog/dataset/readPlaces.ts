import { z } from "zod";
import { australianLatSchema, australianLngSchema } from "../../domain/catalog/australianPosition";
import { stateSchema } from "../../domain/schemas/common";
import {
  facilitySchema,
  localitySchema,
  placeCategorySchema,
  placeSchema,
  type Locality,
  type Place,
} from "../../domain/schemas/place";
import { throwIfAny } from "./CatalogError";
import {
  booleanCellSchema,
  countCellSchema,
  degreesCellSchema,
  keywordCellSchema,
  toNullableCell,
} from "./cellSchemas";
import { readCsv } from "./readCsv";

const positionColumns = {
  lat: degreesCellSchema.pipe(australianLatSchema),
  lng: degreesCellSchema.pipe(australianLngSchema),
  state: toNullableCell(z.string().toUpperCase().pipe(stateSchema)),
};

const phoneCellSchema = placeSchema.shape.phone
  .unwrap()
  .refine(
    (phone) => !/^([2-9]\d{8}|\d[.,]\d+E\+\d+)$/i.test(phone),
    "was saved as a number and lost digits; format the column as text",
  );

const placeRowSchema = z.object({
  source_id: placeSchema.shape.id,
  category: keywordCellSchema.pipe(placeCategorySchema),
  name: placeSchema.shape.name,
  ...positionColumns,
  locality: toNullableCell(placeSchema.shape.locality.unwrap()),
  free: toNullableCell(booleanCellSchema),
  facilities: z
    .string()
    .transform((cell) => cell.split(/\s*[;,]\s*/).filter(Boolean))
    .pipe(z.array(keywordCellSchema.pipe(facilitySchema))),
  phone: toNullableCell(phoneCellSchema),
  emergency_department: toNullableCell(booleanCellSchema),
  notes: placeSchema.shape.notes,
  source: placeSchema.shape.source,
});

const localityRowSchema = z.object({
  name: localitySchema.shape.name,
  ...positionColumns,
  kind: keywordCellSchema.pipe(localitySchema.shape.kind),
  population: toNullableCell(countCellSchema),
});

export function readPlaces(filePath: string): Place[] {
  const rowNumberById = new Map<string, number>();
  const problems: string[] = [];
  const places = readCsv(filePath, placeRowSchema).map(({ rowNumber, value }) => {
    const { source_id: id, emergency_department: emergencyDepartment, ...fields } = value;
    const firstRowNumber = rowNumberById.get(id);
    if (firstRowNumber === undefined) rowNumberById.set(id, rowNumber);
    else {
      const location = `${filePath}, row ${rowNumber}, source_id`;
      problems.push(`${location}: "${id}" is already used in row ${firstRowNumber}`);
    }
    return { id, ...fields, emergencyDepartment };
  });
  throwIfAny(problems);
  return places;
}

export function readLocalities(filePath: string): Locality[] {
  return readCsv(filePath, localityRowSchema).map((row) => row.value);
}
