const { Ajv } = require('ajv');
const standaloneCode = require('ajv/dist/standalone').default;
const addFormats = require('ajv-formats');
const tsx = require('tsx/cjs/api');

/**
 * The source of a module with an ajv validator for each e-service form. Hermes
 * and the content security policy both keep ajv from compiling in the app.
 */
module.exports = function compileForms() {
  const { SERVICE_FORMS } = tsx.require(
    '../contract/src/schemas/serviceForms.ts',
    __filename
  );
  // The app trims text itself, so the server's `transform` does nothing here.
  const ajv = new Ajv({
    code: { source: true },
    keywords: ['transform'],
    schemas: SERVICE_FORMS,
  });
  return standaloneCode(addFormats(ajv));
};
