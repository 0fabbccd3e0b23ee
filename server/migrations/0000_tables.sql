CREATE TABLE "guesses" (
	"target" text PRIMARY KEY NOT NULL,
	"count" integer NOT NULL,
	"since" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reset_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "role_documents" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"number" text NOT NULL,
	"file_url" text,
	"verified" boolean DEFAULT false NOT NULL
);
--> statement-breakpoint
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
	"approved_at" timestamp (3) with time zone,
	"alert_notice" text DEFAULT 'all' NOT NULL,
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
	"demo" boolean NOT NULL,
	"terms_version" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "applications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"district" text NOT NULL,
	"steps" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	"service_type" text NOT NULL,
	"fields" jsonb NOT NULL,
	"attachments" jsonb NOT NULL,
	"remarks" text
);
--> statement-breakpoint
CREATE TABLE "complaints" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"district" text NOT NULL,
	"steps" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"state" text NOT NULL,
	"text" text NOT NULL,
	"location" jsonb NOT NULL,
	"photos" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "file_holders" (
	"file_id" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"district" text,
	CONSTRAINT "file_holders_file_id_record_id_pk" PRIMARY KEY("file_id","record_id")
);
--> statement-breakpoint
CREATE TABLE "files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"uploader_id" uuid NOT NULL,
	"content_type" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "offers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seller_id" uuid NOT NULL,
	"mineral" text NOT NULL,
	"price_paise" bigint NOT NULL,
	"available_kg" bigint NOT NULL,
	"district" text NOT NULL,
	"active" boolean NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "offer_not_oversold" CHECK ("offers"."available_kg" >= 0)
);
--> statement-breakpoint
CREATE TABLE "order_steps" (
	"order_id" uuid NOT NULL,
	"seq" bigserial NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"key" text NOT NULL,
	"params" jsonb NOT NULL,
	CONSTRAINT "order_steps_order_id_seq_pk" PRIMARY KEY("order_id","seq")
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"seq" bigserial NOT NULL,
	"offer_id" uuid NOT NULL,
	"buyer_id" uuid NOT NULL,
	"seller_id" uuid NOT NULL,
	"transporter_id" uuid,
	"mineral" text NOT NULL,
	"qty_kg" bigint NOT NULL,
	"price_paise" bigint NOT NULL,
	"pickup_lat" double precision NOT NULL,
	"pickup_lng" double precision NOT NULL,
	"delivery_point" jsonb NOT NULL,
	"delivery_address" text,
	"state" text NOT NULL,
	"payment_ref" text,
	"dispatched_kg" bigint DEFAULT 0 NOT NULL,
	"confirmed_kg" bigint DEFAULT 0 NOT NULL,
	"arrived_kg" bigint DEFAULT 0 NOT NULL,
	"permit_id" uuid,
	"dispatched_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"accepted_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "orders_seq_unique" UNIQUE("seq"),
	CONSTRAINT "order_not_exceeded" CHECK ("orders"."dispatched_kg" <= "orders"."qty_kg")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"reference" text NOT NULL,
	"status" text NOT NULL,
	"service" text NOT NULL,
	"order_id" uuid NOT NULL,
	"paise" bigint NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "payments_reference_status_pk" PRIMARY KEY("reference","status")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"order_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"paise" bigint NOT NULL,
	"due_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone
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
	"unloaded_as" text,
	"delivered_at" timestamp (3) with time zone,
	"delivered_kg" integer,
	"cancelled_at" timestamp (3) with time zone,
	"cancelled_by" uuid,
	"void_reason" text,
	CONSTRAINT "permits_number_unique" UNIQUE("number")
);
--> statement-breakpoint
CREATE TABLE "alert_days" (
	"day" date NOT NULL,
	"district" text NOT NULL,
	"kind" text NOT NULL,
	"raised" integer NOT NULL,
	"resolved" integer NOT NULL,
	"ms" bigint NOT NULL,
	CONSTRAINT "alert_days_day_district_kind_pk" PRIMARY KEY("day","district","kind")
);
--> statement-breakpoint
CREATE TABLE "permit_days" (
	"day" date NOT NULL,
	"district" text NOT NULL,
	"mineral" text NOT NULL,
	"permits" integer NOT NULL,
	"kg" bigint NOT NULL,
	"cancelled" integer NOT NULL,
	CONSTRAINT "permit_days_day_district_mineral_pk" PRIMARY KEY("day","district","mineral")
);
--> statement-breakpoint
CREATE TABLE "report_progress" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"up_to" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "site_terms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"site_id" uuid NOT NULL,
	"location" jsonb NOT NULL,
	"valid_to" date NOT NULL,
	"mineral" text,
	"boundary" jsonb,
	"box" jsonb,
	"area_ha" double precision,
	"annual_cap_kg" bigint,
	"file_url" text,
	"rejection" text,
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
	"number_key" text NOT NULL,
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
CREATE TABLE "alert_steps" (
	"alert_id" uuid NOT NULL,
	"seq" bigserial NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"kind" text NOT NULL,
	"officer_id" uuid NOT NULL,
	"note" text,
	CONSTRAINT "alert_steps_alert_id_seq_pk" PRIMARY KEY("alert_id","seq")
);
--> statement-breakpoint
CREATE TABLE "alerts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"event_id" uuid NOT NULL,
	"district" text NOT NULL,
	"reg_no" text NOT NULL,
	"kind" text NOT NULL,
	"scope" text,
	"evidence" jsonb NOT NULL,
	"hints" jsonb NOT NULL,
	"hinted" boolean NOT NULL,
	"state" text NOT NULL,
	"officer_id" uuid,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "checkpoint_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"checkpoint_id" uuid NOT NULL,
	"reg_no" text,
	"first_reading" text,
	"captured_at" timestamp (3) with time zone NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"weight_kg" integer,
	"gross_kg" integer,
	"loaded" boolean,
	"goods_vehicle" boolean,
	"loading_point" jsonb,
	"net_kg" integer,
	"load" text NOT NULL,
	"permit_id" uuid,
	"passage_at" timestamp (3) with time zone,
	"is_scan" boolean NOT NULL
);
--> statement-breakpoint
CREATE TABLE "checkpoints" (
	"id" uuid PRIMARY KEY NOT NULL,
	"name" text NOT NULL,
	"district" text NOT NULL,
	"location" jsonb NOT NULL,
	"key_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"retired_at" timestamp (3) with time zone,
	"last_heard_at" timestamp (3) with time zone,
	"wrong_clock_at" timestamp (3) with time zone,
	CONSTRAINT "checkpoints_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "desilting_permissions" (
	"reg_no" text NOT NULL,
	"from_day" date NOT NULL,
	"to_day" date NOT NULL,
	"application_id" uuid NOT NULL,
	CONSTRAINT "desilting_permissions_reg_no_application_id_pk" PRIMARY KEY("reg_no","application_id")
);
--> statement-breakpoint
CREATE TABLE "event_photos" (
	"event_id" uuid PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"district" text NOT NULL,
	"state" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"read_plate" text,
	"read_confidence" double precision,
	"claimed_until" timestamp (3) with time zone,
	"claims" integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE TABLE "watch_entries" (
	"area" text NOT NULL,
	"rank" integer NOT NULL,
	"subject" text NOT NULL,
	"key" text NOT NULL,
	"score" integer NOT NULL,
	"name" text NOT NULL,
	"reasons" jsonb NOT NULL,
	CONSTRAINT "watch_entries_area_rank_pk" PRIMARY KEY("area","rank")
);
--> statement-breakpoint
CREATE TABLE "watch_runs" (
	"single" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"computed_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "vehicles" (
	"id" uuid PRIMARY KEY NOT NULL,
	"transporter_id" uuid NOT NULL,
	"reg_no" text NOT NULL,
	"class" text NOT NULL,
	"capacity_kg" integer NOT NULL,
	"tare_kg" integer,
	"file_url" text,
	"checked_at" timestamp (3) with time zone,
	"block_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "vehicles_regNo_unique" UNIQUE("reg_no")
);
--> statement-breakpoint
ALTER TABLE "reset_codes" ADD CONSTRAINT "reset_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "role_documents" ADD CONSTRAINT "role_documents_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "applications" ADD CONSTRAINT "applications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "complaints" ADD CONSTRAINT "complaints_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "file_holders" ADD CONSTRAINT "file_holders_file_id_files_id_fk" FOREIGN KEY ("file_id") REFERENCES "public"."files"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "site_terms" ADD CONSTRAINT "site_terms_site_id_sites_id_fk" FOREIGN KEY ("site_id") REFERENCES "public"."sites"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sites" ADD CONSTRAINT "sites_owner_id_users_id_fk" FOREIGN KEY ("owner_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "vehicles" ADD CONSTRAINT "vehicles_transporter_id_users_id_fk" FOREIGN KEY ("transporter_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "role_documents_user_id_index" ON "role_documents" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "users_role_id_index" ON "users" USING btree ("role","id");--> statement-breakpoint
CREATE INDEX "users_district_id_index" ON "users" USING btree ("district","id");--> statement-breakpoint
CREATE INDEX "users_status_id_index" ON "users" USING btree ("status","id");--> statement-breakpoint
CREATE INDEX "users_name_part" ON "users" USING gin ("name" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "users_mobile_part" ON "users" USING gin ("mobile" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "audit_by_officers" ON "audit_entries" USING btree ("seq") WHERE "audit_entries"."by_officer";--> statement-breakpoint
CREATE INDEX "audit_entries_subject_id_index" ON "audit_entries" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "audit_by_actor" ON "audit_entries" USING btree ("actor_id","seq") WHERE "audit_entries"."by_officer";--> statement-breakpoint
CREATE INDEX "idempotent_answers_at_index" ON "idempotent_answers" USING btree ("at");--> statement-breakpoint
CREATE INDEX "applications_user_id_id_index" ON "applications" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "applications_district_id_index" ON "applications" USING btree ("district","id");--> statement-breakpoint
CREATE INDEX "applications_district_state_id_index" ON "applications" USING btree ("district","state","id");--> statement-breakpoint
CREATE INDEX "applications_state_id_index" ON "applications" USING btree ("state","id");--> statement-breakpoint
CREATE INDEX "complaints_user_id_id_index" ON "complaints" USING btree ("user_id","id");--> statement-breakpoint
CREATE INDEX "complaints_district_id_index" ON "complaints" USING btree ("district","id");--> statement-breakpoint
CREATE INDEX "complaints_district_state_id_index" ON "complaints" USING btree ("district","state","id");--> statement-breakpoint
CREATE INDEX "complaints_state_id_index" ON "complaints" USING btree ("state","id");--> statement-breakpoint
CREATE INDEX "files_uploader_id_created_at_index" ON "files" USING btree ("uploader_id","created_at");--> statement-breakpoint
CREATE INDEX "offers_seller_id_id_index" ON "offers" USING btree ("seller_id","id");--> statement-breakpoint
CREATE INDEX "offers_on_sale_index" ON "offers" USING btree ("id") WHERE "offers"."active" and "offers"."available_kg" > 0;--> statement-breakpoint
CREATE INDEX "orders_buyer_id_seq_index" ON "orders" USING btree ("buyer_id","seq");--> statement-breakpoint
CREATE INDEX "orders_buyer_id_state_seq_index" ON "orders" USING btree ("buyer_id","state","seq");--> statement-breakpoint
CREATE INDEX "orders_seller_id_seq_index" ON "orders" USING btree ("seller_id","seq");--> statement-breakpoint
CREATE INDEX "orders_seller_id_state_seq_index" ON "orders" USING btree ("seller_id","state","seq");--> statement-breakpoint
CREATE INDEX "orders_transporter_id_seq_index" ON "orders" USING btree ("transporter_id","seq");--> statement-breakpoint
CREATE INDEX "orders_transporter_id_state_seq_index" ON "orders" USING btree ("transporter_id","state","seq");--> statement-breakpoint
CREATE INDEX "orders_state_seq_index" ON "orders" USING btree ("state","seq");--> statement-breakpoint
CREATE INDEX "orders_paid_at_index" ON "orders" USING btree ("paid_at") WHERE "orders"."state" = 'paid' and "orders"."accepted_at" is null;--> statement-breakpoint
CREATE INDEX "refunds_order_id_index" ON "refunds" USING btree ("order_id");--> statement-breakpoint
CREATE INDEX "refunds_due_at_index" ON "refunds" USING btree ("due_at") WHERE "refunds"."sent_at" is null;--> statement-breakpoint
CREATE INDEX "permit_checks_permit_id_seq_index" ON "permit_checks" USING btree ("permit_id","seq");--> statement-breakpoint
CREATE INDEX "permit_checks_user_id_at_index" ON "permit_checks" USING btree ("user_id","at") WHERE "permit_checks"."via" <> 'qr';--> statement-breakpoint
CREATE INDEX "permits_reg_no_issued_at_id_index" ON "permits" USING btree ("reg_no","issued_at","id");--> statement-breakpoint
CREATE INDEX "permits_issued_at_index" ON "permits" USING btree ("issued_at");--> statement-breakpoint
CREATE INDEX "permits_cancelled_at_index" ON "permits" USING btree ("cancelled_at") WHERE "permits"."cancelled_at" is not null;--> statement-breakpoint
CREATE INDEX "permits_by_state" ON "permits" USING btree ("state","issued_at","id","valid_until");--> statement-breakpoint
CREATE INDEX "permits_by_issuer" ON "permits" USING btree ("issuer_id","state","issued_at","id");--> statement-breakpoint
CREATE INDEX "permits_by_carrier" ON "permits" USING btree ("carrier_id","state","issued_at","id");--> statement-breakpoint
CREATE INDEX "permits_by_type" ON "permits" USING btree ("type","state","issued_at","id") WHERE "permits"."type" <> 'eMM11';--> statement-breakpoint
CREATE INDEX "permits_by_receiver" ON "permits" USING btree ("receiver_id","state","issued_at","id") WHERE "permits"."receiver_id" is not null;--> statement-breakpoint
CREATE INDEX "permits_order_id_index" ON "permits" USING btree ("order_id") WHERE "permits"."order_id" is not null;--> statement-breakpoint
CREATE INDEX "site_terms_site_id_index" ON "site_terms" USING btree ("site_id");--> statement-breakpoint
CREATE UNIQUE INDEX "site_terms_proposed" ON "site_terms" USING btree ("site_id") WHERE "site_terms"."approved_at" is null;--> statement-breakpoint
CREATE INDEX "sites_owner_id_index" ON "sites" USING btree ("owner_id");--> statement-breakpoint
CREATE UNIQUE INDEX "sites_number" ON "sites" USING btree ("kind","number_key");--> statement-breakpoint
CREATE INDEX "stock_entries_owner_id_kind_seq_index" ON "stock_entries" USING btree ("owner_id","kind","seq") WHERE "stock_entries"."kind" <> 'dispatch';--> statement-breakpoint
CREATE INDEX "alerts_queue" ON "alerts" USING btree ("state","kind","hinted","created_at","id","reg_no");--> statement-breakpoint
CREATE INDEX "alerts_district_queue" ON "alerts" USING btree ("district","state","kind","hinted","created_at","id","reg_no");--> statement-breakpoint
CREATE UNIQUE INDEX "alerts_once" ON "alerts" USING btree ("reg_no","kind","scope");--> statement-breakpoint
CREATE INDEX "alerts_event_id_index" ON "alerts" USING btree ("event_id");--> statement-breakpoint
CREATE INDEX "alerts_created_at_index" ON "alerts" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "alerts_resolved_at_index" ON "alerts" USING btree ("resolved_at") WHERE "alerts"."resolved_at" is not null;--> statement-breakpoint
CREATE INDEX "alerts_plate_part" ON "alerts" USING gin ("reg_no" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "checkpoint_events_reg_no_captured_at_index" ON "checkpoint_events" USING btree ("reg_no","captured_at");--> statement-breakpoint
CREATE INDEX "checkpoints_district_id_index" ON "checkpoints" USING btree ("district","id");--> statement-breakpoint
CREATE INDEX "event_photos_state_received_at_event_id_index" ON "event_photos" USING btree ("state","received_at","event_id") WHERE "event_photos"."state" <> 'done';--> statement-breakpoint
CREATE INDEX "vehicles_transporter_id_id_index" ON "vehicles" USING btree ("transporter_id","id");--> statement-breakpoint
CREATE INDEX "vehicles_look_alike" ON "vehicles" USING btree (translate("reg_no", 'IBSZO0', '1852'));--> statement-breakpoint
CREATE INDEX "vehicles_plate_end" ON "vehicles" USING btree (right("reg_no", 4));--> statement-breakpoint
CREATE INDEX "vehicles_unchecked" ON "vehicles" USING btree ("id") WHERE "vehicles"."checked_at" is null;--> statement-breakpoint
CREATE INDEX "vehicles_blocked" ON "vehicles" USING btree ("id") WHERE "vehicles"."block_reason" is not null;--> statement-breakpoint
CREATE INDEX "vehicles_plate_part" ON "vehicles" USING gin ("reg_no" gin_trgm_ops);