import { useMemo } from "react";
import { useStore } from "zustand";
import { useAppContext } from "@/context/AppProvider";
import { groupBySpace, searchDiffusers } from "@/domain/spaces";

export function useRecord(id: string) {
  return useStore(useAppContext().recordStore, (state) => state.records[id]);
}

export function useAllRecords() {
  const records = useStore(
    useAppContext().recordStore,
    (state) => state.records
  );
  return useMemo(() => Object.values(records), [records]);
}

export function useRecordCount() {
  return useStore(
    useAppContext().recordStore,
    (state) => Object.keys(state.records).length
  );
}

export function useSpaces(query = "") {
  const records = useAllRecords();
  return useMemo(
    () =>
      groupBySpace(
        searchDiffusers(
          records.map((record) => record.diffuser),
          query
        )
      ),
    [records, query]
  );
}

export function useHasLoadFailed() {
  return useStore(
    useAppContext().recordStore,
    (state) => state.loadStatus === "failed"
  );
}

export function useUnreadableCount() {
  return useStore(
    useAppContext().recordStore,
    (state) => state.unreadableCount
  );
}

export function useHasUnsavedRecords() {
  return useStore(
    useAppContext().recordStore,
    (state) => state.unsavedIds.length > 0
  );
}

export function useLastAddedDiffuser() {
  return useStore(useAppContext().recordStore, (state) =>
    state.lastAddedId === null ?
      undefined
    : state.records[state.lastAddedId]?.diffuser
  );
}

export function useRecordActions() {
  return useStore(useAppContext().recordStore, (state) => state.actions);
}
