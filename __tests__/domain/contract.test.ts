import mutationContract from '../../contract/mutations.json';
import textContract from '../../contract/text-limits.json';
import { applyMutations } from '../../src/domain/applyMutation';
import { getTextError, normalizeText } from '../../src/domain/text';
import { predictRejectionCode } from '../../test/predictRejectionCode';

const { decision, starts, defaults } = mutationContract;

const FIELD_NAMES = {
  'lockDecision.title': 'title',
  'lockDecision.chosenOption': 'chosenOption',
  'lockDecision.reasoning': 'reasoning',
  'lockDecision.expectedResult': 'expectedResult',
  'reopenDecision.reason': 'reopenReason',
  'closeDecision.note': 'outcomeNote',
  'createTask.title': 'taskTitle',
  'updateTask.title': 'taskTitle',
};

function completeMutation(fields, index) {
  return {
    id: `mutation-${index}`,
    ...defaults.all,
    ...defaults[fields.type],
    ...fields,
  };
}

/** Replaces each timestamp in `value` with its UTC form. */
function normalizeTimestamps(value) {
  return JSON.parse(JSON.stringify(value), (key, field) =>
    key.endsWith('At') && field ? new Date(field).toISOString() : field,
  );
}

test.each(mutationContract.cases)(
  '$name',
  ({ start, mutations, codes, expected }) => {
    let records = {
      user: null,
      decisions: new Map([[decision.id, { ...decision, ...starts[start] }]]),
    };

    const actualCodes = mutations.map(completeMutation).map(mutation => {
      const current = records.decisions.get(mutation.decisionId);
      records = applyMutations(records, [mutation]);
      return predictRejectionCode(current, mutation);
    });

    expect(actualCodes).toEqual(codes);
    expect(
      normalizeTimestamps([records.decisions.get(decision.id) ?? null]),
    ).toMatchObject(normalizeTimestamps([expected]));
  },
);

test.each(textContract.limits)(
  'accepts $mutation $field only from $min to $max code points',
  ({ mutation, field, min, max }) => {
    const isValid = length =>
      getTextError(
        FIELD_NAMES[`${mutation}.${field}`],
        ` ${textContract.character.repeat(length)} `,
      ) === null;
    const lengths = [min - 1, min, max, max + 1].filter(length => length >= 0);

    expect(lengths.filter(isValid)).toEqual([min, max]);
  },
);

test.each(textContract.normalization)('$name', ({ input, expected }) => {
  expect(normalizeText(input)).toBe(expected);
});
