import { z } from "zod";

/** Unlike an account's address, a contact address may be empty or have accents. */
export const contactEmailSchema = z.email({
  pattern: /^$|^[^\s@,;]+@[^\s@,;]+\.[^\s@,;.]+$/,
});
