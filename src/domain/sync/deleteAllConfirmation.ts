import { z } from "zod";

export const DELETE_ALL_CONFIRMATION_WORD = "DELETE";

export const deleteAllConfirmationSchema = z
  .string()
  .refine((text) => text.trim().toUpperCase() === DELETE_ALL_CONFIRMATION_WORD, {
    error: `Type ${DELETE_ALL_CONFIRMATION_WORD} to confirm.`,
  });
