import './Panel.css';

import { type ReactElement, type ReactNode, useId } from 'react';

interface PanelProps {
  title: string;
  accessory?: ReactNode;
  children: ReactNode;
}

export function Panel({
  title,
  accessory,
  children,
}: PanelProps): ReactElement {
  const titleId = useId();
  return (
    <section className="panel" aria-labelledby={titleId}>
      <header className="panel-header">
        <h2 id={titleId}>{title}</h2>
        {accessory}
      </header>
      {children}
    </section>
  );
}

export interface Property {
  label: string;
  /** A property whose value is `null` or `undefined` is left out. */
  value: ReactNode;
}

export function PropertyList({
  properties,
}: {
  properties: Property[];
}): ReactElement {
  return (
    <dl className="property-list">
      {properties
        .filter(({ value }) => value !== null && value !== undefined)
        .map(({ label, value }) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
    </dl>
  );
}
