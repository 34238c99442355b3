import {useEffect, useMemo, useState} from 'react';
import type {RvRecord} from '../../types';
import type {RowLayout} from './RowLayout';

export const GLIDE_MS = 450;

type Rows = readonly RvRecord[];

interface Glide {
  shown: Rows;
  /** Set while the cards of `shown` travel to their new places. */
  shifts: ReadonlyMap<string, number | null> | null;
}

const inSameOrder = (a: Rows, b: Rows): boolean =>
  a.length === b.length && a.every(({rv}, index) => rv.id === b[index]?.rv.id);

/**
 * Keeps the old order while its cards glide, then swaps in the new one. In that sequence a card can be seen to leave
 * for a place so far off that the list mounts nothing there. A new `view` is another list, and is shown at once.
 */
export function useGlide(rows: Rows, view: string, animate: boolean, layout: RowLayout): Glide {
  const [settled, setSettled] = useState({rows, view});
  const shifts = useMemo(() => {
    const glides = animate && view === settled.view && settled.rows.length > 0 && !inSameOrder(settled.rows, rows);
    return glides ? layout.shifts(settled.rows, rows) : null;
  }, [rows, view, animate, layout, settled]);

  if (!shifts && (settled.rows !== rows || settled.view !== view)) {
    setSettled({rows, view});
  }
  useEffect(() => {
    if (shifts) {
      const timer = setTimeout(() => setSettled({rows, view}), GLIDE_MS);
      return () => clearTimeout(timer);
    }
  }, [shifts, rows, view]);
  return {shown: shifts ? settled.rows : rows, shifts};
}
