import './DataTable.css';

import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';

import { moveRowFocus } from './moveRowFocus';

export interface Column<Row> {
  header: string;
  /** A `.row-link` element in a cell makes the whole row its target. */
  renderCell: (row: Row) => ReactNode;
  /** In pixels or percent. Columns without one share the remaining width. */
  width?: number | `${number}%`;
  isEndAligned?: boolean;
}

interface DataTableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
}

export function DataTable<Row extends { id: string }>({
  label,
  columns,
  rows,
}: DataTableProps<Row>): ReactElement {
  return (
    <table className="data-table" aria-label={label} onKeyDown={moveRowFocus}>
      <thead>
        <tr>
          {columns.map(({ header, width, isEndAligned }) => (
            <th
              key={header}
              scope="col"
              style={{ width }}
              className={clsx(isEndAligned && 'end-aligned')}
            >
              {header}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map(row => (
          <tr key={row.id}>
            {columns.map(({ header, renderCell, isEndAligned }) => (
              <td key={header} className={clsx(isEndAligned && 'end-aligned')}>
                {renderCell(row)}
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

export function TwoLineText({
  primary,
  secondary,
}: {
  primary: ReactNode;
  secondary: ReactNode;
}): ReactElement {
  return (
    <div className="two-line-text">
      <div className="truncated">{primary}</div>
      <div className="truncated caption">{secondary}</div>
    </div>
  );
}
