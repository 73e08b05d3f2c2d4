import { useRoute } from '@react-navigation/native';
import { shiftInput, templateInput } from '@tallydoor/functions/domain/inputs/shifts';
import { patternOf } from '@tallydoor/functions/domain/shifts';
import {
  useMembership,
  useNamed,
  useNewId,
  useRecordAction,
  useRecordForm,
  useToday,
} from '../common';

const BLANK_PATTERN = {
  type: 'morning',
  start: '09:00',
  end: '17:00',
  break_minutes: 0,
  break_mode: '',
};

/** A pattern with no break has had no mode chosen, whatever is stored. */
const asTyped = (pattern) => ({
  ...BLANK_PATTERN,
  ...pattern,
  ...(!pattern.break_minutes && { break_mode: '' }),
});

export function useTemplateForm(template) {
  return {
    form: useRecordForm({
      callable: 'saveTemplate',
      schema: templateInput,
      values: asTyped(template),
    }),
    remove: useRecordAction('deleteTemplate', template, {
      texts: 'shifts.deleteTemplate',
      thenBack: true,
    }),
  };
}

export function useShiftForm(shift) {
  const { company } = useMembership();
  const today = useToday();
  const { member = '', date = today, branch = '' } = useRoute().params ?? {};
  const templates = useNamed('templates').data ?? [];
  const known = shift.id
    ? { ...patternOf(shift, company.timezone), replaces: shift.id }
    : { member_id: member, date, branch_id: branch };
  const values = { ...asTyped(known), request_id: useNewId() };
  const form = useRecordForm({ callable: 'saveShift', schema: shiftInput, values });

  function fillFrom(templateId) {
    const { id, ...pattern } = templates.find((template) => template.id === templateId) ?? {
      name: '',
    };
    Object.entries({ ...pattern, template_id: templateId }).forEach((entry) => form.set(...entry));
  }
  return {
    form,
    templates,
    fillFrom,
    remove: useRecordAction(
      'deleteShift',
      { id: shift.id },
      { texts: 'shifts.deleteShift', thenBack: true },
    ),
  };
}
