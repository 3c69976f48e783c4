import { add } from "date-fns/add";
import { format } from "date-fns/format";
import type { ReactElement } from "react";

import { configureFake, reactivateApp, Section, type SectionProps, Toggle } from "./controls";

const CLOCK_STEPS = {
  "+1 hour": { hours: 1 },
  "+1 day": { days: 1 },
  "+1 week": { weeks: 1 },
  "+1 month": { months: 1 },
};

export function DeviceSection({ services }: SectionProps): ReactElement {
  const { clock, appLifecycle, network, fileStore } = services;

  function setTime(time: Date): void {
    clock.setTime(time);
    reactivateApp(services);
  }

  return (
    <Section title="Phone">
      <label>
        Clock
        <input
          type="datetime-local"
          value={format(clock.now(), "yyyy-MM-dd'T'HH:mm")}
          onChange={(event) => event.target.value >= "1970" && setTime(new Date(event.target.value))}
        />
      </label>
      <div className="row">
        {Object.entries(CLOCK_STEPS).map(([label, duration]) => (
          <button key={label} onClick={() => setTime(add(clock.now(), duration))}>
            {label}
          </button>
        ))}
        <button onClick={() => setTime(new Date())}>Real time</button>
      </div>
      <Toggle
        label="App in background"
        isOn={appLifecycle.getState() === "background"}
        onChange={(isOn) => appLifecycle.setState(isOn ? "background" : "active")}
      />
      <Toggle
        label="App switcher open"
        isOn={appLifecycle.getState() === "inactive"}
        onChange={(isOn) => appLifecycle.setState(isOn ? "inactive" : "active")}
      />
      <label>
        Airplane mode
        <input type="checkbox" onChange={(event) => network.setOnline(!event.target.checked)} />
      </label>
      <Toggle
        label="Phone storage full"
        isOn={fileStore.isFull}
        onChange={(isFull) => configureFake(fileStore, { isFull })}
      />
    </Section>
  );
}
