import openApi from '../../server/openapi.json';
import { namespaces } from './namespaces';

/** Returns each key with its sorted placeholders, such as `validation.tooLong {{max}}`. */
function listKeySignatures(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, ...new Set((value.match(/\{\{.+?\}\}/g) ?? []).sort())].join(' ')]
      : listKeySignatures(value, `${prefix}${key}.`),
  );
}

describe.each(Object.keys(namespaces))('namespace %s', name => {
  it.each(['ko', 'zh', 'vi'])('has the keys and placeholders of English in %s', language => {
    const translations = namespaces[name];

    expect(listKeySignatures(translations[language]).sort()).toEqual(
      listKeySignatures(translations.en).sort(),
    );
  });
});

it('translates every problem code of the API exactly once', () => {
  const translatedCodes = Object.values(namespaces).flatMap(({ en }) =>
    Object.keys(en.errors ?? {}),
  );
  const apiCodes = openApi.components.schemas.Problem.properties.code.enum;

  expect(translatedCodes.filter(code => apiCodes.includes(code)).sort()).toEqual(
    [...apiCodes].sort(),
  );
});
