-- The stated cost keeps the planner from calling it row by row.
CREATE FUNCTION short_parts(whole text) RETURNS text[] LANGUAGE plpgsql IMMUTABLE STRICT COST 10000 AS $$
DECLARE
  folded text := lower(whole);
  parts text[] := string_to_array(folded, NULL);
BEGIN
  FOR start IN 1 .. length(folded) - 1 LOOP
    parts := array_append(parts, substr(folded, start, 2));
  END LOOP;
  RETURN parts;
END $$;
--> statement-breakpoint
DROP INDEX "permits_reg_no_issued_at_id_index";--> statement-breakpoint
CREATE INDEX "users_name_short_part" ON "users" USING gin (short_parts("name"));--> statement-breakpoint
CREATE INDEX "users_mobile_short_part" ON "users" USING gin (short_parts("mobile"));--> statement-breakpoint
CREATE INDEX "permits_by_plate" ON "permits" USING btree ("reg_no","issued_at","id","state","issuer_id","carrier_id","receiver_id");--> statement-breakpoint
CREATE INDEX "permits_by_validity" ON "permits" USING btree (floor(date_part('epoch', valid_until - issued_at) / 3600),"issued_at","id") WHERE "permits"."state" in ('issued', 'in_transit');--> statement-breakpoint
CREATE INDEX "stock_entries_owner_id_mineral_seq_index" ON "stock_entries" USING btree ("owner_id","mineral","seq");--> statement-breakpoint
CREATE INDEX "stock_entries_owner_id_at_index" ON "stock_entries" USING btree ("owner_id","at");--> statement-breakpoint
CREATE INDEX "alerts_short_part" ON "alerts" USING gin (short_parts("reg_no"));--> statement-breakpoint
CREATE INDEX "vehicles_short_part" ON "vehicles" USING gin (short_parts("reg_no"));