import { z } from "zod";

const requiredSetting = z.string().trim().min(1);

const appConfigSchema = z.object({
  FIREBASE_API_KEY: requiredSetting,
  FIREBASE_APP_ID: requiredSetting,
  FIREBASE_PROJECT_ID: requiredSetting,
  LINK_ORIGIN: requiredSetting.regex(/^https:\/\/[^/\s]+$/),
  MAPBOX_ACCESS_TOKEN: requiredSetting,
});

type AppConfig = z.infer<typeof appConfigSchema>;

/** Validates `extra` of app.config.ts. Throws an error that names each unusable setting. */
export function parseAppConfig(extra: Record<string, unknown> = {}): AppConfig {
  const result = appConfigSchema.safeParse(extra);
  if (result.success) return result.data;
  const names = new Set(result.error.issues.map((issue) => issue.path.join(".")));
  throw new Error(
    `Missing or invalid build settings: ${Array.from(names).join(", ")}. See docs/deployment.md.`,
  );
}
