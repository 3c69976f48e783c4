import { useQuery } from "@tanstack/react-query";

import type { DetailRecords } from "@/domain/people/personRecords";
import type { Note } from "@/domain/records/records";
import { moveNote, type MoveNoteInput } from "@/services/notes/moveNote";
import {
  deleteNote,
  type DeleteNoteInput,
  editTranscript,
  type EditTranscriptInput,
  getNoteDetails,
} from "@/services/notes/savedNotes";
import { listUnassignedNotes } from "@/services/notes/unassignedNotes";

import { useServices } from "./services";
import { type ServiceMutation, useServiceMutation } from "./useServiceMutation";

export function useUnassignedNotes(): Note[] | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["unassignedNotes"], queryFn: () => listUnassignedNotes(services) }).data;
}

export function useNoteDetails(noteId: string): DetailRecords | undefined {
  const services = useServices();
  return useQuery({ queryKey: ["noteDetails", noteId], queryFn: () => getNoteDetails(services, noteId) })
    .data;
}

export function useEditTranscript(): ServiceMutation<EditTranscriptInput> {
  return useServiceMutation(editTranscript, { errorDisplay: "inline" });
}

export function useMoveNote(): ServiceMutation<MoveNoteInput, string> {
  return useServiceMutation(moveNote, { errorDisplay: "inline" });
}

export function useDeleteNote(): ServiceMutation<DeleteNoteInput> {
  return useServiceMutation(deleteNote);
}
