export const up = (run) =>
  run(`
    -- A Bloom filter: each search term sets two of these bits. A case that lacks a term's bits cannot hold the term, so a search passes
    -- over it without reading its search entries. Bits are never cleared, and a thousand words set most of them: both only cost reads.
    CREATE FUNCTION term_bits(terms bigint[]) RETURNS bit(2048) LANGUAGE plpgsql IMMUTABLE AS $$
      DECLARE first CONSTANT bit(2048) := B'1'::bit(2048);
      BEGIN
        RETURN (SELECT coalesce(bit_or((first >> (term % 2048)::int) | (first >> (term / 2048 % 2048)::int)), B'0'::bit(2048)) FROM unnest(terms) term);
      END $$;

    ALTER TABLE cases ADD "termBits" bit(2048) NOT NULL DEFAULT B'0'::bit(2048);
    UPDATE cases SET "termBits" = found.bits
    FROM (SELECT "orgId", "caseId", bit_or(term_bits(terms)) AS bits FROM search_entries GROUP BY "orgId", "caseId") found
    WHERE id = found."caseId" AND cases."orgId" = found."orgId";
  `);
