export const up = (run) =>
  run(`
    -- A Bloom filter: each search term sets two of these bits. A case that lacks a term's bits cannot hold the term, so a search passes
    -- over most cases without reading their search entries. Bits are never cleared, which only costs a search some needless reads.
    CREATE FUNCTION term_bits(terms bigint[]) RETURNS bit(2048) LANGUAGE plpgsql IMMUTABLE AS $$
      DECLARE first CONSTANT bit(2048) := B'1'::bit(2048);
      BEGIN
        RETURN (SELECT coalesce(bit_or((first >> (term % 2048)::int) | (first >> (term / 2048 % 2048)::int)), B'0'::bit(2048)) FROM unnest(terms) term);
      END $$;

    -- The spare room lets the bits change without a new entry in each index.
    ALTER TABLE cases SET (fillfactor = 90), ADD "termBits" bit(2048) NOT NULL DEFAULT B'0'::bit(2048);
    UPDATE cases SET "termBits" = found.bits
    FROM (SELECT "orgId", "caseId", bit_or(term_bits(terms)) AS bits FROM search_entries GROUP BY "orgId", "caseId") found
    WHERE id = found."caseId" AND cases."orgId" = found."orgId";

    CREATE FUNCTION mark_terms() RETURNS trigger LANGUAGE plpgsql AS $$
      DECLARE bits bit(2048) := term_bits(NEW.terms);
      BEGIN
        UPDATE cases SET "termBits" = "termBits" | bits WHERE id = NEW."caseId" AND "orgId" = NEW."orgId" AND "termBits" & bits <> bits;
        RETURN NULL;
      END $$;
    CREATE TRIGGER mark_terms AFTER INSERT OR UPDATE ON search_entries FOR EACH ROW EXECUTE FUNCTION mark_terms();
  `);
