import { z } from "zod";

export const DELETE_ALL_CONFIRMATION_WORD = "DELETE";

export const deleteAllInputSchema = z.object({
  confirmation: z.string().refine((text) => text.trim().toUpperCase() === DELETE_ALL_CONFIRMATION_WORD, {
    error: `Type the word ${DELETE_ALL_CONFIRMATION_WORD} first.`,
  }),
});
