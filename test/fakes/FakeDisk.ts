import Database from 'better-sqlite3';

/** Real SQLite that outlives the app, as a phone's file does, and that can be made to fail. */
export class FakeDisk {
  database = new Database(':memory:');
  statements = [];
  rowsRead = 0;
  /** A statement for which this is true fails as it would on a full disk. */
  failsOn = (_statement) => false;

  connect = async () => {
    // better-sqlite3 turns these on for every connection; the phone doesn't.
    this.database.pragma('foreign_keys = OFF');
    return {
      exec: async (statements) => void this.database.exec(this.#note(statements)),
      run: async (statement, values) =>
        void this.database.prepare(this.#note(statement)).run(values),
      all: async (query, values = []) => {
        const rows = this.rows(this.#note(query), values);
        this.rowsRead += rows.length;
        return rows;
      },
    };
  };

  rows(query, values = []) {
    return this.database.prepare(query).all(values);
  }

  /** Every row of every table. */
  dump() {
    const tables = this.rows("SELECT name FROM sqlite_schema WHERE type = 'table'");
    return Object.fromEntries(
      tables.map(({ name }) => [name, this.rows(`SELECT * FROM ${name} ORDER BY 1`)]),
    );
  }

  fill() {
    this.failsOn = (statement) => statement === 'COMMIT';
  }

  #note(statement) {
    this.statements.push(statement);
    if (this.failsOn(statement)) throw new Error('database or disk is full');
    return statement;
  }
}
