export const up = (run) =>
  run(`
    -- Null once the person has deleted their account.
    ALTER TABLE members ALTER "userId" DROP NOT NULL, ADD CHECK ("userId" IS NOT NULL OR NOT active);

    ALTER TABLE invites ADD "mailProblem" text CHECK ("mailProblem" IN ('delayed', 'refused'));

    -- Addresses stored so far may have a second spelling. Only the server can open them, so it checks these rows when it starts.
    ALTER TABLE users ADD "spellingChecked" boolean NOT NULL DEFAULT false;
    ALTER TABLE users ALTER "spellingChecked" SET DEFAULT true;
    ALTER TABLE invites ADD "spellingChecked" boolean NOT NULL DEFAULT false;
    ALTER TABLE invites ALTER "spellingChecked" SET DEFAULT true;
    -- A link that is under way could bring an old spelling back.
    UPDATE sign_in_codes SET "usedAt" = "createdAt" WHERE "usedAt" IS NULL;

    -- One row for each mail of the last day and each allowance that it used. They belong to no organisation or account, so that deleting
    -- one and making another does not renew an allowance.
    CREATE TABLE counted_mails (
      id uuid PRIMARY KEY,
      "allowanceHash" text NOT NULL,
      "createdAt" timestamptz NOT NULL
    );
    CREATE INDEX ON counted_mails ("allowanceHash", "createdAt");
    CALL isolate_accounts('counted_mails');
    DROP TABLE invite_mails;

    CREATE TABLE deleted_organisations (
      id uuid PRIMARY KEY,
      -- The owner's account; null when the operator did it.
      "deletedBy" uuid REFERENCES users ON DELETE SET NULL,
      "deletedAt" timestamptz NOT NULL
    );
    CALL isolate_accounts('deleted_organisations');

    CREATE INDEX media_by_organisation ON media_items ("orgId") INCLUDE ("sizeBytes");
  `);
