import { FieldValue, type Firestore, type QueryDocumentSnapshot } from "firebase-admin/firestore";
import type { z } from "zod";
import { normalizeRoadName } from "../../../domain/catalog/applySurfaces";
import {
  australianLatSchema,
  australianLngSchema,
} from "../../../domain/catalog/australianPosition";
import { describeIssues } from "../../../domain/catalog/describeIssues";
import type { CompiledDataset } from "../../../domain/catalog/packedDataset";
import {
  curatedRouteSourceSchema,
  roadSurfaceOverrideSchema,
} from "../../../domain/schemas/curatedRoute";
import { placeSchema } from "../../../domain/schemas/place";
import { COLLECTIONS, hashContent, hashValue, toDocumentId } from "./editorDocuments";

/** A place typed into the console needs only a name, a category and a position. */
const consolePlaceSchema = placeSchema.extend({
  lat: australianLatSchema,
  lng: australianLngSchema,
  state: placeSchema.shape.state.default(null),
  locality: placeSchema.shape.locality.default(null),
  free: placeSchema.shape.free.default(null),
  facilities: placeSchema.shape.facilities.default([]),
  phone: placeSchema.shape.phone.default(null),
  emergencyDepartment: placeSchema.shape.emergencyDepartment.default(null),
  notes: placeSchema.shape.notes.default(""),
  source: placeSchema.shape.source.default("curated"),
});

/** Reads everything that is applied on top of the dataset, but no unedited dataset place. */
export async function readEditorDocuments(firestore: Firestore) {
  const queries = [
    firestore.collection(COLLECTIONS.datasetPlaces).where("isEdited", "==", true),
    firestore.collection(COLLECTIONS.places),
    firestore.collection(COLLECTIONS.deletedPlaces),
    firestore.collection(COLLECTIONS.routeSources),
    firestore.collection(COLLECTIONS.roadOverrides),
  ];
  const results = await Promise.all(queries.map(async (query) => (await query.get()).docs));
  const [editedPlaces, addedPlaces, deletedPlaces, routeSources, roadOverrides] = results;
  const all = results.flat();
  const hash = hashValue(all.map((document) => [document.ref.path, hashContent(document.data())]));
  return { editedPlaces, addedPlaces, deletedPlaces, routeSources, roadOverrides, all, hash };
}
export type EditorDocuments = Awaited<ReturnType<typeof readEditorDocuments>>;

/** The reason why each invalid document is skipped, by path. */
export type ValidationErrors = Map<string, string>;

export function applyEditorDocuments(dataset: CompiledDataset, documents: EditorDocuments) {
  const errors: ValidationErrors = new Map();
  function parseDocument<Value>(
    document: QueryDocumentSnapshot,
    schema: z.ZodType<Value>,
    id = document.id,
  ): Value[] {
    const result = schema.safeParse({ ...document.data(), id });
    if (result.success) return [result.data];
    errors.set(document.ref.path, describeIssues(result.error).join("; "));
    return [];
  }

  const placeByDocumentId = new Map(dataset.places.map((place) => [toDocumentId(place.id), place]));
  for (const { id } of documents.deletedPlaces) placeByDocumentId.delete(id);
  for (const document of [...documents.editedPlaces, ...documents.addedPlaces]) {
    const placeId = placeByDocumentId.get(document.id)?.id;
    const [place] = parseDocument(document, consolePlaceSchema, placeId);
    if (place) placeByDocumentId.set(document.id, place);
  }

  const roadNames = new Set(dataset.edgeNames.map((name) => normalizeRoadName(name ?? "")));
  const overrideSchema = roadSurfaceOverrideSchema.refine(
    ({ roadName }) => roadNames.has(normalizeRoadName(roadName)),
    { path: ["roadName"], message: "no road in the dataset has this name" },
  );
  return {
    dataset: { ...dataset, places: [...placeByDocumentId.values()] },
    content: {
      routeSources: documents.routeSources.flatMap((document) =>
        parseDocument(document, curatedRouteSourceSchema),
      ),
      roadOverrides: documents.roadOverrides.flatMap((document) =>
        parseDocument(document, overrideSchema),
      ),
    },
    errors,
  };
}

/** Sets or clears `validationError`, except on a document that has changed since it was read. */
export async function markDocuments(
  firestore: Firestore,
  documents: EditorDocuments,
  errors: ValidationErrors,
): Promise<void> {
  for (const document of documents.all) {
    const error = errors.get(document.ref.path);
    if (error === document.get("validationError")) continue;
    await firestore.runTransaction(async (transaction) => {
      const current = (await transaction.get(document.ref)).data();
      if (!current || hashContent(current) !== hashContent(document.data())) return;
      transaction.update(document.ref, { validationError: error ?? FieldValue.delete() });
    });
  }
}
