/** Writes the limits of the contract's input schemas to src/api/limits.json, so that forms and server share them. */
const fs = require('node:fs');
const YAML = require('yaml');

const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength', 'maxItems', 'multipleOf'];

/** Applies `transform` to each value of `object` and omits the results that are empty. */
function mapNonEmptyValues(object, transform) {
  const entries = Object.entries(object).map(([key, value]) => [key, transform(value, key)]);
  return Object.fromEntries(entries.filter(([, value]) => Object.keys(value).length > 0));
}

const pickLimits = (property) =>
  Object.fromEntries(Object.entries(property).filter(([key]) => LIMIT_KEYWORDS.includes(key)));

const { schemas } = YAML.parse(fs.readFileSync('server/api/openapi.yaml', 'utf8')).components;
const limits = mapNonEmptyValues(schemas, (schema, name) =>
  name.endsWith('Input') ? mapNonEmptyValues(schema.properties, pickLimits) : {},
);

fs.writeFileSync('src/api/limits.json', `${JSON.stringify(limits, null, 2)}\n`);
