import { createInstance, type i18n } from "i18next";
import { en } from "./en";
import { es } from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const RESOURCES = { en: { translation: en }, es: { translation: es } };

/** A string takes user text only through `{{name}}` and has no other variable, so that text is never interpolated again. */
export function createI18n(language: keyof typeof RESOURCES): i18n {
  const instance = createInstance();
  // The resources are bundled, so initialization finishes synchronously.
  void instance.init({
    lng: language,
    resources: RESOURCES,
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
