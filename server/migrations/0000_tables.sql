CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"mobile" text NOT NULL,
	"password_hash" text NOT NULL,
	"name" text,
	"role" text,
	"district" text,
	"status" text NOT NULL,
	"status_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_mobile_unique" UNIQUE("mobile")
);
--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"actor_id" uuid,
	"by_officer" boolean NOT NULL,
	"action" text NOT NULL,
	"subject_id" uuid,
	"note" text
);
--> statement-breakpoint
CREATE TABLE "idempotent_answers" (
	"slot" text PRIMARY KEY NOT NULL,
	"fingerprint" text NOT NULL,
	"sealed_answer" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "installation" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"qr_key" text NOT NULL,
	"token_secret" text NOT NULL,
	"setup_code" text NOT NULL,
	"demo" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "lease_years" (
	"site_id" uuid NOT NULL,
	"year" integer NOT NULL,
	"issued_kg" bigint NOT NULL,
	CONSTRAINT "lease_years_site_id_year_pk" PRIMARY KEY("site_id","year")
);
--> statement-breakpoint
CREATE TABLE "permit_checks" (
	"seq" bigserial PRIMARY KEY NOT NULL,
	"permit_id" uuid,
	"user_id" uuid NOT NULL,
	"by_officer" boolean NOT NULL,
	"via" text NOT NULL,
	"result" text NOT NULL,
	"district" text,
	"at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "permit_sequences" (
	"series" text PRIMARY KEY NOT NULL,
	"last" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "permits" (
	"id" uuid PRIMARY KEY NOT NULL,
	"number" text NOT NULL,
	"type" text NOT NULL,
	"issuer_id" uuid NOT NULL,
	"source_id" uuid NOT NULL,
	"district" text NOT NULL,
	"mineral" text NOT NULL,
	"qty_kg" integer NOT NULL,
	"vehicle_id" uuid NOT NULL,
	"reg_no" text NOT NULL,
	"carrier_id" uuid NOT NULL,
	"receiver_id" uuid,
	"order_id" uuid,
	"destination" text NOT NULL,
	"dest_lat" double precision NOT NULL,
	"dest_lng" double precision NOT NULL,
	"load_lat" double precision NOT NULL,
	"load_lng" double precision NOT NULL,
	"other_state" text,
	"other_pass_no" text,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"valid_until" timestamp (3) with time zone NOT NULL,
	"qr_payload" text NOT NULL,
	"state" text NOT NULL,
	"scanned_at" timestamp (3) with time zone,
	"reused_at" timestamp (3) with time zone,
	"unloaded_at" timestamp (3) with time zone,
	"unloaded_by" uuid,
	"delivered_at" timestamp (3) with time zone,
	"delivered_kg" integer,
	"cancelled_at" timestamp (3) with time zone,
	"cancelled_by" uuid,
	"void_reason" text,
	CONSTRAINT "permits_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "site_terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"location" jsonb NOT NULL,
	"valid_to" date NOT NULL,
	"mineral" text,
	"boundary" jsonb,
	"area_ha" double precision,
	"annual_cap_kg" bigint,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"superseded_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sites" (
	"id" uuid PRIMARY KEY NOT NULL,
	"kind" text NOT NULL,
	"owner_id" uuid NOT NULL,
	"number" text NOT NULL,
	"district" text NOT NULL,
	"terms_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "balances" (
	"owner_id" uuid NOT NULL,
	"mineral" text NOT NULL,
	"qty_kg" bigint NOT NULL,
	CONSTRAINT "balances_owner_id_mineral_pk" PRIMARY KEY("owner_id","mineral"),
	CONSTRAINT "balance_not_negative" CHECK ("balances"."qty_kg" >= 0)
);
--> statement-breakpoint
CREATE TABLE "stock_entries" (
	"id" uuid NOT NULL,
	"seq" bigserial NOT NULL,
	"owner_id" uuid NOT NULL,
	"mineral" text NOT NULL,
	"kind" text NOT NULL,
	"qty_kg" bigint NOT NULL,
	"balance_kg" bigint NOT NULL,
	"permit_id" uuid,
	"reason" text,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "stock_entries_owner_id_seq_pk" PRIMARY KEY("owner_id","seq")
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"transporter_id" uuid NOT NULL,
	"reg_no" text NOT NULL,
	"class" text NOT NULL,
	"capacity_kg" integer NOT NULL,
	"tare_kg" integer,
	"checked_at" timestamp (3) with time zone,
	"block_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vehicles_regNo_unique" UNIQUE("reg_no")
);
--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_terms" ADD CONSTRAINT "site_terms_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_transporter_id_users_id_fk" FOREIGN KEY ("transporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "idempotent_answers_at_index" ON "idempotent_answers" USING btree ("at");--> statement-breakpoint
CREATE INDEX "permit_checks_permit_id_seq_index" ON "permit_checks" USING btree ("permit_id","seq");--> statement-breakpoint
CREATE INDEX "permit_checks_user_id_at_index" ON "permit_checks" USING btree ("user_id","at") WHERE "permit_checks"."via" <> 'qr';--> statement-breakpoint
CREATE INDEX "permits_reg_no_issued_at_id_index" ON "permits" USING btree ("reg_no","issued_at","id");--> statement-breakpoint
CREATE INDEX "permits_issuer_id_issued_at_id_index" ON "permits" USING btree ("issuer_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "permits_carrier_id_issued_at_id_index" ON "permits" USING btree ("carrier_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "permits_issued_at_id_index" ON "permits" USING btree ("issued_at","id");--> statement-breakpoint
CREATE INDEX "permits_state_issued_at_id_index" ON "permits" USING btree ("state","issued_at","id");--> statement-breakpoint
CREATE INDEX "permits_type_issued_at_id_index" ON "permits" USING btree ("type","issued_at","id") WHERE "permits"."type" <> 'eMM11';--> statement-breakpoint
CREATE INDEX "permits_receiver_id_issued_at_id_index" ON "permits" USING btree ("receiver_id","issued_at","id") WHERE "permits"."receiver_id" is not null;--> statement-breakpoint
CREATE INDEX "permits_order_id_index" ON "permits" USING btree ("order_id") WHERE "permits"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "site_terms_site_id_index" ON "site_terms" USING btree ("site_id");--> statement-breakpoint
CREATE INDEX "sites_owner_id_index" ON "sites" USING btree ("owner_id");--> statement-breakpoint
CREATE INDEX "stock_entries_owner_id_kind_seq_index" ON "stock_entries" USING btree ("owner_id","kind","seq") WHERE "stock_entries"."kind" <> 'dispatch';--> statement-breakpoint
CREATE INDEX "vehicles_transporter_id_id_index" ON "vehicles" USING btree ("transporter_id","id");