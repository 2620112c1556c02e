/** Days are counted from 1970 in UTC. */
export interface NeighbourTables {
  presence: { user_id: string; cell: string; day: number };
  /** For the daily cap. The cell is a keyed hash, so that browsing leaves no trail. */
  searched_cells: { user_id: string; day: number; cell_hash: string };
}

export const NEIGHBOUR_TABLES = [
  'CREATE TABLE presence (user_id text PRIMARY KEY, cell text NOT NULL, day integer NOT NULL)',
  'CREATE INDEX presence_by_cell ON presence (cell)',
  `CREATE TABLE searched_cells (
    user_id text NOT NULL, day integer NOT NULL, cell_hash text NOT NULL,
    PRIMARY KEY (user_id, day, cell_hash)
  )`,
];
