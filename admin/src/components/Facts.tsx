import type { ReactNode } from "react";

const DATE_FORMAT = new Intl.DateTimeFormat("en-US", { dateStyle: "medium", timeStyle: "short" });

/** Labelled values. One that is null or undefined is left out. */
export function Facts({ values }: { values: Record<string, ReactNode | Date> }) {
  return (
    <dl className="facts">
      {Object.entries(values).map(([label, value]) =>
        value === null || value === undefined ? null : (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value instanceof Date ? DATE_FORMAT.format(value) : value}</dd>
          </div>
        ),
      )}
    </dl>
  );
}
