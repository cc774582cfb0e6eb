/**
 * What the users did, and what the network saw the server accept. The invariants compare the phones
 * and the server with this, so it never reads the sync engine's own tables.
 */
export function createModel() {
  let step = 0;
  let valueCount = 0;
  /** By id. */
  const projects = new Map();
  const entries = new Map();
  const photos = new Map();
  const days = new Map();
  /** Crews, equipment and sign-offs. */
  const dayRows = new Map();
  /** By value, which is unique. */
  const edits = new Map();
  /** The phones that deleted each row id. */
  const deletions = new Map();
  const confirmedFileIds = new Set();

  function listDeleters({ id, entryId, projectId }) {
    return [id, entryId, projectId].flatMap((rowId) => deletions.get(rowId) ?? []);
  }

  function recordValue(phone, row, field, value) {
    edits.set(value, { phone, row, field, value, madeStep: ++step, appliedStep: null });
    return value;
  }

  return {
    projects,
    entries,
    photos,
    /** The photos that a remedy had to save again, once for each copy. */
    copiedPhotos: [],
    days,
    dayRows,
    reports: new Map(),
    movedReports: [],
    keptOriginalIds: new Set(),
    /** The files of reports and photos, by id. */
    addedFiles: new Map(),
    companyProfile: { name: null },
    /** `{ targetDay, content }` for each day that a remedy moved. */
    movedDays: [],
    /** By entry id, and the reverse by `{projectId}/{number}`. */
    defectNumbers: new Map(),
    defectIds: new Map(),
    edits,
    confirmedFileIds,
    listDeleters,
    recordValue,
    isDeleted: (row) => listDeleters(row).length > 0,
    createNumber: () => ++valueCount,

    listUnsentEdits: (phone, row) =>
      [...edits.values()].filter(
        (edit) => edit.row === row && edit.phone === phone && !edit.wasApplied,
      ),

    recordDeletion(phone, rowId) {
      deletions.set(rowId, [...(deletions.get(rowId) ?? []), phone]);
    },

    /** Returns the value that `phone` is to write to `field` of `row`. */
    recordEdit: (phone, row, field, prefix = 'edit') =>
      recordValue(phone, row, field, `${prefix} ${++valueCount}`),

    recordAppliedMutation({ rowId, values }, isResponseDelivered) {
      for (const edit of Object.values(values).flatMap((value) => edits.get(value) ?? [])) {
        // A copied crew carries its source's trade, which says nothing of the source's row.
        if (edit.field === 'trade' && edit.row.id !== rowId) continue;
        edit.appliedStep ??= ++step;
        edit.wasApplied = true;
        edit.isAcknowledged ||= isResponseDelivered;
      }
    },

    /** An edit whose phone never got the answer is sent again as a new one. */
    recordRestore() {
      for (const edit of edits.values()) if (!edit.isAcknowledged) edit.appliedStep = null;
    },

    /**
     * Lists the values that `field` may end with: those that no edit followed, either on the same
     * phone or after the server had applied them.
     */
    listFinalValues(row, field) {
      const rivals = [...edits.values()].filter((edit) => edit.row === row && edit.field === field);
      const isFollowedBy = (edit, later) =>
        later.madeStep >
        (later.phone === edit.phone ? edit.madeStep : (edit.appliedStep ?? Infinity));
      const finalEdits = rivals.filter(
        (edit) => !rivals.some((later) => isFollowedBy(edit, later)),
      );
      return rivals.length === 0 ? [row[field]] : finalEdits.map((edit) => edit.value);
    },
  };
}
