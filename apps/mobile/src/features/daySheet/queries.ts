import {
  addCrew,
  addEquipment,
  adjustPeopleCount,
  copyLastDay,
  getCopySource,
  getDaySheet,
  getDaySheetSuggestions,
  getDaySummary,
  getReplacedNote,
  getSignOffView,
  keepCurrentNote,
  pickChangedFields,
  removeDayResources,
  updateCrew,
  updateDaySheet,
  updateEquipment,
  type CopySource,
  type CrewFields,
  type Day,
  type DaySheetFields,
  type DaySheetSuggestions,
  type DaySheetView,
  type DaySummary,
  type EquipmentFields,
  type SignOffView,
} from '@sitelog/core';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useAccount } from '../../shell/servicesContext';

export interface DayPage {
  day: Day;
  sheet: DaySheetView;
  copySource: CopySource | null;
  signOff: SignOffView | null;
  replacedNote: string | null;
}

/** Keeps the previous day's page until the next has loaded, so that paging does not flash. */
export function useDayPageQuery(day: Day): UseQueryResult<DayPage> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['dayPage', day],
    queryFn: async () => ({
      day,
      sheet: await getDaySheet(store, day),
      copySource: await getCopySource(store, day),
      signOff: await getSignOffView(store, day),
      replacedNote: await getReplacedNote(store, day),
    }),
    placeholderData: keepPreviousData,
  });
}

export function useDaySummaryQuery(day: Day): UseQueryResult<DaySummary> {
  const { store } = useAccount();
  return useQuery({ queryKey: ['daySummary', day], queryFn: () => getDaySummary(store, day) });
}

export function useSuggestionsQuery(projectId: string): UseQueryResult<DaySheetSuggestions> {
  const { store } = useAccount();
  return useQuery({
    queryKey: ['daySheetSuggestions', projectId],
    queryFn: () => getDaySheetSuggestions(store, projectId),
  });
}

export function useUpdateDaySheetMutation(
  day: Day,
  meta?: { showsOwnError: boolean },
): UseMutationResult<void, Error, Partial<DaySheetFields>> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (fields) => updateDaySheet(store, day, fields), meta });
}

export function useUpdateDayTextMutation(
  day: Day,
  field: 'note' | 'noWorkReason',
): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  return useMutation({
    mutationFn: (text) => updateDaySheet(store, day, { [field]: text }),
    meta: { showsOwnError: true },
  });
}

export function useKeepCurrentNoteMutation(day: Day): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({ mutationFn: () => keepCurrentNote(store, day) });
}

export function useCopyLastDayMutation(day: Day): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({ mutationFn: () => copyLastDay(store, day) });
}

export function useRemoveResourcesMutation(day: Day): UseMutationResult<void, Error, void> {
  const { store } = useAccount();
  return useMutation({ mutationFn: () => removeDayResources(store, day) });
}

export function useAdjustPeopleMutation(crewId: string): UseMutationResult<void, Error, number> {
  const { store } = useAccount();
  return useMutation({ mutationFn: (delta) => adjustPeopleCount(store, crewId, delta) });
}

/** `edited` is the row as its form first showed it, and null for a new row. */
interface Submission<Fields> {
  fields: Fields;
  edited: { id: string; fields: Fields } | null;
}

export function useSaveCrewMutation(
  day: Day,
): UseMutationResult<void, Error, Submission<CrewFields>> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn({ fields, edited }) {
      if (edited) await updateCrew(store, edited.id, pickChangedFields(edited.fields, fields));
      else await addCrew(store, day, fields);
    },
    meta: { showsOwnError: true },
  });
}

export function useSaveEquipmentMutation(
  day: Day,
): UseMutationResult<void, Error, Submission<EquipmentFields>> {
  const { store } = useAccount();
  return useMutation({
    async mutationFn({ fields, edited }) {
      if (edited) await updateEquipment(store, edited.id, pickChangedFields(edited.fields, fields));
      else await addEquipment(store, day, fields);
    },
    meta: { showsOwnError: true },
  });
}

export function useRemoveRowMutation(
  kind: 'crews' | 'equipment',
): UseMutationResult<void, Error, string> {
  const { store } = useAccount();
  const updateRow = kind === 'crews' ? updateCrew : updateEquipment;
  return useMutation({
    mutationFn: (rowId) => updateRow(store, rowId, { isRemoved: true }),
    meta: { showsOwnError: true },
  });
}
