import { z } from "zod";

import { createTextSchema } from "./schemas";

export const DOCUMENT_CATEGORIES = [
  { value: "manual", label: "Manual", icon: "book-outline" },
  { value: "certificate", label: "Certificate", icon: "ribbon-outline" },
  { value: "photo", label: "Photo", icon: "image-outline" },
  { value: "personnel", label: "Personnel", icon: "people-outline" },
  { value: "other", label: "Other", icon: "document-outline" },
];

export function getDocumentCategory(value) {
  return DOCUMENT_CATEGORIES.find((category) => category.value === value);
}

export const documentSchema = z.object({
  title: createTextSchema({ requiredMessage: "Enter a title." }),
  category: z.enum(
    DOCUMENT_CATEGORIES.map((category) => category.value),
    "Choose a category.",
  ),
});
