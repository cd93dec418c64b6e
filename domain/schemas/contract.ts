import type { z } from "zod";

/** The name and payload schemas of one callable function, used by the app and the server. */
export interface Contract<Request extends z.ZodType, Response extends z.ZodType> {
  name: string;
  request: Request;
  response: Response;
}

export function defineContract<Request extends z.ZodType, Response extends z.ZodType>(
  name: string,
  request: Request,
  response: Response,
): Contract<Request, Response> {
  return { name, request, response };
}

export const FUNCTIONS_REGION = "australia-southeast1";
