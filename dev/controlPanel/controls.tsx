import type { PropsWithChildren, ReactElement } from "react";

import type { PreviewServices } from "../preview/createPreviewAdapters";

export interface SectionProps {
  services: PreviewServices;
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Toggle({ label, isOn, onChange }: ToggleProps): ReactElement {
  return (
    <label>
      {label}
      <input type="checkbox" checked={isOn} onChange={(event) => onChange(event.target.checked)} />
    </label>
  );
}

interface SelectProps<Value extends string> {
  label: string;
  value: Value;
  optionLabels: Record<Value, string>;
  onChange(value: Value): void;
}

export function Select<Value extends string>({
  label,
  value,
  optionLabels,
  onChange,
}: SelectProps<Value>): ReactElement {
  return (
    <label>
      {label}
      <select aria-label={label} value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

/** Sets control fields of a fake. The panel re-renders after every input event. */
export function configureFake<Fake extends object>(fake: Fake, changes: Partial<Fake>): void {
  Object.assign(fake, changes);
}

/** The app notices a changed permission or clock when it becomes active again. */
export function reactivateApp({ appLifecycle }: PreviewServices): void {
  appLifecycle.setState("inactive");
  appLifecycle.setState("active");
}
