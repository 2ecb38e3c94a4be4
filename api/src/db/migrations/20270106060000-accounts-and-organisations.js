export const up = (run) =>
  run(`
    CREATE FUNCTION current_org() RETURNS uuid LANGUAGE sql STABLE
      RETURN nullif(current_setting('teamcase.org_id', true), '')::uuid;

    -- Every table with an "orgId" calls this. The server does not start while a table has no row-level security.
    CREATE PROCEDURE isolate(target regclass) LANGUAGE plpgsql AS $$ BEGIN
      EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target);
      EXECUTE format('CREATE POLICY own_organisation ON %s USING ("orgId" = (SELECT current_org()))', target);
    END $$;

    -- Account tables are closed to work inside an organisation.
    CREATE PROCEDURE isolate_accounts(target regclass) LANGUAGE plpgsql AS $$ BEGIN
      EXECUTE format('ALTER TABLE %s ENABLE ROW LEVEL SECURITY', target);
      EXECUTE format('CREATE POLICY outside_organisations ON %s USING ((SELECT current_org()) IS NULL)', target);
    END $$;

    CREATE TABLE users (
      id uuid PRIMARY KEY,
      "emailHash" text NOT NULL UNIQUE,
      "createdAt" timestamptz NOT NULL,
      sealed bytea NOT NULL
    );
    CALL isolate_accounts('users');

    CREATE TABLE sign_in_codes (
      id uuid PRIMARY KEY,
      "emailHash" text NOT NULL,
      "ipHash" text NOT NULL,
      "codeHash" text NOT NULL,
      "tokenHash" text NOT NULL UNIQUE,
      "wrongAttempts" integer NOT NULL,
      "createdAt" timestamptz NOT NULL,
      "usedAt" timestamptz,
      sealed bytea NOT NULL
    );
    CREATE INDEX ON sign_in_codes ("emailHash", "createdAt");
    CREATE INDEX ON sign_in_codes ("ipHash", "createdAt");
    CALL isolate_accounts('sign_in_codes');

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      "usedGeneration" integer NOT NULL,
      "createdAt" timestamptz NOT NULL,
      "lastUsedAt" timestamptz NOT NULL
    );
    CREATE INDEX ON sessions ("userId");
    CALL isolate_accounts('sessions');

    CREATE TABLE refresh_tokens (
      id uuid PRIMARY KEY,
      "sessionId" uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      "tokenHash" text NOT NULL UNIQUE,
      generation integer NOT NULL,
      "createdAt" timestamptz NOT NULL,
      "usedAt" timestamptz
    );
    CREATE INDEX ON refresh_tokens ("sessionId");
    CALL isolate_accounts('refresh_tokens');

    CREATE TABLE organisations (
      id uuid PRIMARY KEY,
      "ownerId" uuid NOT NULL,
      "timeZone" text NOT NULL,
      "createdAt" timestamptz NOT NULL,
      "wrappedKey" bytea NOT NULL,
      sealed bytea
    );
    ALTER TABLE organisations ENABLE ROW LEVEL SECURITY;
    CREATE POLICY own_organisation ON organisations USING (id = (SELECT current_org()));

    CREATE TABLE members (
      id uuid PRIMARY KEY,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      "userId" uuid NOT NULL REFERENCES users,
      role text NOT NULL CHECK (role IN ('owner', 'admin', 'user')),
      active boolean NOT NULL CHECK (active OR role <> 'owner'),
      "joinedAt" timestamptz NOT NULL,
      sealed bytea NOT NULL,
      UNIQUE ("userId", "orgId")
    );
    CREATE INDEX ON members ("orgId", "joinedAt");
    CREATE UNIQUE INDEX members_one_owner ON members ("orgId") WHERE role = 'owner';
    CALL isolate('members');

    CREATE TABLE invites (
      id uuid NOT NULL,
      "orgId" uuid NOT NULL REFERENCES organisations ON DELETE CASCADE,
      "emailHash" text NOT NULL,
      role text NOT NULL CHECK (role IN ('admin', 'user')),
      "invitedBy" uuid NOT NULL,
      status text NOT NULL CHECK (status IN ('pending', 'accepted', 'declined', 'cancelled', 'expired')),
      "createdAt" timestamptz NOT NULL,
      "expiresAt" timestamptz NOT NULL,
      sealed bytea NOT NULL,
      PRIMARY KEY ("orgId", id)
    );
    CREATE INDEX ON invites ("emailHash");
    CALL isolate('invites');
  `);
