import { useState } from "react";
import type { DiffuserLabels } from "@/domain/diffuser";
import { foldText, parseName, parseSpaceLabel } from "@/domain/text-input";
import { useSpaces } from "./use-records";

export type LabelsForm = ReturnType<typeof useLabelsForm>;

export function useLabelsForm(
  initialLabels: DiffuserLabels,
  diffuserId: string
) {
  const [nameText, setNameText] = useState(initialLabels.name);
  const [spaceText, setSpaceText] = useState(initialLabels.spaceLabel ?? "");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const spaces = useSpaces();
  const name = parseName(nameText);
  const spaceLabel = parseSpaceLabel(spaceText);

  return {
    nameText,
    setNameText,
    spaceText,
    setSpaceText,
    existingSpaceLabels: spaces.flatMap((space) => space.label ?? []),
    nameError:
      name.error === "required" && !isSubmitted ? undefined : name.error,
    spaceError: spaceLabel.error,
    hasEdits:
      nameText !== initialLabels.name ||
      spaceText !== (initialLabels.spaceLabel ?? ""),

    /** Returns null, and reveals the errors, when a field is invalid. */
    submitForm: (): DiffuserLabels | null => {
      setIsSubmitted(true);
      if (name.error || spaceLabel.error) return null;
      // Joining a space adopts its spelling; its only member may respell it.
      const joinedSpace = spaces.find(
        (space) =>
          space.key === foldText(spaceText) &&
          space.diffuserIds.some((id) => id !== diffuserId)
      );
      return {
        name: name.value,
        spaceLabel: joinedSpace?.label ?? spaceLabel.value,
      };
    },
  };
}
