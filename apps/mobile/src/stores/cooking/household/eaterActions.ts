import {
  computeHeadCount,
  type Eater,
  type TargetAppetite,
} from '@tarelka/core/cooking/household/eaters';
import { EATER_PREFERENCE_KINDS, subtractTerms } from '@tarelka/core/cooking/household/foodTerms';
import { PEOPLE_RANGE } from '@tarelka/core/cooking/household/settings';
import { MEALS } from '@tarelka/core/diary/entries/meals';
import { formatInstant } from '@tarelka/core/platform/common/dates';
import { clampNumber } from '@tarelka/core/platform/common/numbers';
import { i18n } from '../../../i18n';
import {
  deleteTerm,
  findHousehold,
  insertTerms,
  patchSettings,
} from '../../../repositories/cooking/household/householdRepository';
import { writeRecordEdit } from '../../../repositories/platform/sync/recordEdits';
import type { RecordWriter } from '../../../repositories/platform/sync/RecordWriter';
import { getServices } from '../../platform/common/servicesStore';
import { getCurrentTime } from '../../platform/common/clockStore';
import { showToast } from '../../platform/common/toastStore';
import { getSession } from '../../platform/sessions/sessionStore';
import { repairPlans } from '../planning/repairActions';

export function createEaterDraft(): Eater {
  return {
    id: getServices().createId(),
    name: '',
    userId: null,
    isSelf: false,
    appetite: { kind: 'size', size: 'usual' },
    weekdayMeals: [...MEALS],
    weekendMeals: [...MEALS],
    createdAt: formatInstant(getCurrentTime()),
    terms: { avoid: [], dislike: [] },
  };
}

function saveHeadCount(writer: RecordWriter, people: number): Promise<void> {
  return patchSettings(writer, { people: clampNumber(people, PEOPLE_RANGE.min, PEOPLE_RANGE.max) });
}

/** Writes what differs from `original`. A new eater takes the place of an unnamed one, if any. */
export async function saveEater(eater: Eater, original: Eater | null): Promise<void> {
  const { records, userId } = getSession();
  const { id, isSelf, terms, ...fields } = eater;
  const otherUserId = fields.userId === userId ? null : fields.userId;
  const values = { ...fields, userId: isSelf ? userId : otherUserId };
  await records.runWrite(async (writer) => {
    if (original) await writeRecordEdit(writer, 'eaters', original, values);
    else await writer.saveRecords('eaters', [{ id, ...values }]);
    for (const kind of EATER_PREFERENCE_KINDS) {
      const originalTerms = original?.terms[kind] ?? [];
      await insertTerms(writer, kind, subtractTerms(terms[kind], originalTerms), id);
      for (const term of subtractTerms(originalTerms, terms[kind]))
        await deleteTerm(writer, kind, term, id);
    }
    if (!original) await saveHeadCount(writer, computeHeadCount(await findHousehold(writer)));
  });
  await repairPlans(true);
}

/** Also lowers the head count. The preferences stay, so that a restored eater keeps their allergies. */
export async function deleteEater({ id, name }: Eater): Promise<void> {
  const { records } = getSession();
  const people = await records.runWrite(async (writer) => {
    const { settings, eaters } = await findHousehold(writer);
    await writer.deleteRecords('eaters', [id]);
    await saveHeadCount(writer, Math.max(settings.people, eaters.length) - 1);
    return settings.people;
  });
  showToast({
    message: i18n.t('household:terms.removed', { text: name }),
    onUndo: () =>
      records.runWrite(async (writer) => {
        await writer.restoreRecords('eaters', [id]);
        await saveHeadCount(writer, people);
      }),
  });
}

export function sharePortionFactor(eaterId: string, appetite: TargetAppetite): Promise<void> {
  return getSession().records.runWrite((writer) =>
    writer.updateRecord('eaters', eaterId, { appetite }),
  );
}
