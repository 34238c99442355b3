import type {RvRecord} from '../../types';

type Rows = readonly RvRecord[];

const USUAL_HEIGHT = 114;

/**
 * Where each card lies. FlatList remembers heights by position, so it loses them at every re-sort and the list
 * jumps. These are remembered by RV.
 */
export class RowLayout {
  private readonly heights = new Map<string, number>();
  private tops = new WeakMap<Rows, number[]>();
  /** Stands in for the cards not yet drawn: most have no line that wraps. */
  private shortest?: number;
  private view = {top: 0, height: 0};

  measured(rvId: string, height: number): void {
    // A browser reports no height while another screen is in front.
    if (height > 0 && height !== this.heights.get(rvId)) {
      this.shortest = Math.min(height, this.shortest ?? height);
      this.heights.set(rvId, height);
      this.tops = new WeakMap();
    }
  }

  viewed(view: Partial<RowLayout['view']>): void {
    Object.assign(this.view, view);
  }

  /** In the shape of FlatList's `getItemLayout`. */
  frame(rows: Rows, index: number): {index: number; offset: number; length: number} {
    let tops = this.tops.get(rows);
    if (!tops) {
      let bottom = 0;
      tops = [0, ...rows.map(({rv}) => (bottom += this.heights.get(rv.id) ?? this.shortest ?? USUAL_HEIGHT))];
      this.tops.set(rows, tops);
    }
    const offset = tops[index] ?? 0;
    return {index, offset, length: (tops[index + 1] ?? offset) - offset};
  }

  /** How far each card of `from` must travel to lie as in `to`; null for one that leaves the list. */
  shifts(from: Rows, to: Rows): Map<string, number | null> {
    const places = new Map(to.map(({rv}, index) => [rv.id, index]));
    return new Map(
      from.map(({rv}, index) => {
        const place = places.get(rv.id);
        return [rv.id, place === undefined ? null : this.shift(this.frame(from, index), this.frame(to, place).offset)];
      }),
    );
  }

  /** A long way would pass in a blur, so such a card glides only as far as the edge of the view. */
  private shift({offset, length}: {offset: number; length: number}, goal: number): number {
    const {top, height} = this.view;
    const isFar = Math.abs(goal - offset) > height;
    return (isFar ? Math.min(Math.max(goal, top - length), top + height) : goal) - offset;
  }
}
