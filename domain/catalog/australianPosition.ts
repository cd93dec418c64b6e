import { z } from "zod";

const LATITUDE_MESSAGE = "must be between -56 and -9; Australian latitudes are negative";
const LONGITUDE_MESSAGE = "must be between 96 and 169";

/** Includes the offshore territories. Catches swapped columns and a missing minus sign. */
export const australianLatSchema = z.number().min(-56, LATITUDE_MESSAGE).max(-9, LATITUDE_MESSAGE);
export const australianLngSchema = z
  .number()
  .min(96, LONGITUDE_MESSAGE)
  .max(169, LONGITUDE_MESSAGE);
