CREATE TYPE "public"."language" AS ENUM('en', 'tr');--> statement-breakpoint
CREATE TYPE "public"."legacy_source" AS ENUM('none', 'telegram', 'philately');--> statement-breakpoint
CREATE TYPE "public"."theme" AS ENUM('light', 'dark', 'system');--> statement-breakpoint
CREATE TYPE "public"."consignment_kind" AS ENUM('pre_acceptance', 'order');--> statement-breakpoint
CREATE TYPE "public"."consignment_scope" AS ENUM('domestic', 'international');--> statement-breakpoint
CREATE TYPE "public"."consignment_status" AS ENUM('draft', 'submitted', 'accepted', 'cancelled', 'expired');--> statement-breakpoint
CREATE TYPE "public"."priced_service" AS ENUM('telegram', 'shop_shipping', 'parcel_pickup');--> statement-breakpoint
CREATE TYPE "public"."locker_parcel_status" AS ENUM('on_way', 'ready', 'collected', 'expired_returned');--> statement-breakpoint
CREATE TYPE "public"."operator_scope" AS ENUM('tracking', 'lockers', 'shop', 'telegrams', 'consignments', 'payments', 'metrics');--> statement-breakpoint
CREATE TYPE "public"."payment_status" AS ENUM('pending', 'paid', 'declined', 'abandoned', 'timed_out', 'reversed');--> statement-breakpoint
CREATE TYPE "public"."purchase_kind" AS ENUM('shop_order', 'telegram', 'consignment');--> statement-breakpoint
CREATE TYPE "public"."refund_status" AS ENUM('pending', 'completed', 'rejected');--> statement-breakpoint
CREATE TYPE "public"."service_point_type" AS ENUM('office', 'branch', 'atm', 'locker');--> statement-breakpoint
CREATE TYPE "public"."shop_order_status" AS ENUM('pending_payment', 'paid', 'shipped', 'delivered', 'cancelled', 'failed');--> statement-breakpoint
CREATE TYPE "public"."telegram_failure_reason" AS ENUM('payment_declined', 'payment_timed_out', 'address_not_found', 'recipient_unavailable', 'refused', 'other');--> statement-breakpoint
CREATE TYPE "public"."telegram_occasion" AS ENUM('special_day', 'congratulation', 'invitation', 'other');--> statement-breakpoint
CREATE TYPE "public"."telegram_status" AS ENUM('pending_payment', 'paid', 'in_delivery', 'delivered', 'cancelled', 'failed');--> statement-breakpoint
CREATE TYPE "public"."shipment_status" AS ENUM('accepted', 'in_transit', 'at_branch', 'out_for_delivery', 'in_locker', 'delivered', 'returned', 'unknown');--> statement-breakpoint
CREATE TABLE "idempotency_records" (
	"request_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"encrypted_response" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "archive_entries" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"tracking_no" text NOT NULL,
	"label" text,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "archive_entries_user_id_tracking_no_unique" UNIQUE("user_id","tracking_no")
);
--> statement-breakpoint
CREATE TABLE "auth_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "deleted_legacy_accounts" (
	"account_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "legacy_accounts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"source" "legacy_source" NOT NULL,
	"username" text NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"password_hash" text,
	"user_id" uuid,
	CONSTRAINT "legacy_accounts_source_username_unique" UNIQUE("source","username"),
	CONSTRAINT "legacy_accounts_source_check" CHECK ("legacy_accounts"."source" <> 'none')
);
--> statement-breakpoint
CREATE TABLE "password_reset_tokens" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"phone" text NOT NULL,
	"password_hash" text,
	"legacy_source" "legacy_source" DEFAULT 'none' NOT NULL,
	"language" "language" NOT NULL,
	"theme" "theme" DEFAULT 'system' NOT NULL,
	"email_verified_at" timestamp (3) with time zone,
	"terms_version" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "verification_codes" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "consignments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"barcode" text,
	"user_id" uuid,
	"kind" "consignment_kind" NOT NULL,
	"scope" "consignment_scope" NOT NULL,
	"status" "consignment_status" DEFAULT 'draft' NOT NULL,
	"sender" jsonb NOT NULL,
	"recipient" jsonb NOT NULL,
	"parcel" jsonb NOT NULL,
	"content_desc" text NOT NULL,
	"declared_value_kurus" bigint,
	"pickup_date" date,
	"fee_kurus" bigint NOT NULL,
	"pickup_fee_kurus" bigint,
	"eta_days_max" smallint NOT NULL,
	"payment_ref" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "consignments_reference_unique" UNIQUE("reference"),
	CONSTRAINT "consignments_barcode_unique" UNIQUE("barcode"),
	CONSTRAINT "consignments_pickup_check" CHECK (("consignments"."kind" = 'order') = ("consignments"."pickup_date" is not null)),
	CONSTRAINT "consignments_closed_check" CHECK (("consignments"."status" in ('draft', 'submitted')) = ("consignments"."closed_at" is null)),
	CONSTRAINT "consignments_submission_check" CHECK ("consignments"."status" not in ('submitted', 'accepted') or ("consignments"."barcode" is not null
        and ("consignments"."kind" = 'pre_acceptance' or "consignments"."payment_ref" is not null)))
);
--> statement-breakpoint
CREATE TABLE "holidays" (
	"date" date PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_prices" (
	"service" "priced_service" PRIMARY KEY NOT NULL,
	"fee_kurus" bigint NOT NULL,
	CONSTRAINT "service_prices_fee_check" CHECK ("service_prices"."fee_kurus" >= 0)
);
--> statement-breakpoint
CREATE TABLE "tariff_zones" (
	"name" text PRIMARY KEY NOT NULL,
	"max_distance_km" integer,
	"countries" text[],
	"eta_days_min" integer NOT NULL,
	"eta_days_max" integer NOT NULL,
	"rates" jsonb NOT NULL,
	CONSTRAINT "tariff_zones_maxDistanceKm_unique" UNIQUE("max_distance_km"),
	CONSTRAINT "tariff_zones_coverage_check" CHECK (num_nonnulls("tariff_zones"."max_distance_km", "tariff_zones"."countries") = 1),
	CONSTRAINT "tariff_zones_eta_check" CHECK ("tariff_zones"."eta_days_min" between 1 and "tariff_zones"."eta_days_max")
);
--> statement-breakpoint
CREATE TABLE "locker_parcels" (
	"tracking_no" text PRIMARY KEY NOT NULL,
	"locker_id" text NOT NULL,
	"recipient_email" text,
	"status" "locker_parcel_status" NOT NULL,
	"pickup_code_hash" text,
	"pickup_barcode_hash" text,
	"encrypted_pickup" text,
	"ready_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone,
	"updated_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "locker_parcels_pickup_only_while_ready" CHECK (num_nonnulls("locker_parcels"."pickup_code_hash", "locker_parcels"."pickup_barcode_hash", "locker_parcels"."encrypted_pickup")
        = case when "locker_parcels"."status" = 'ready' then 3 else 0 end)
);
--> statement-breakpoint
CREATE TABLE "operator_keys" (
	"name" text PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"scopes" "operator_scope"[] NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "operator_keys_keyHash_unique" UNIQUE("key_hash")
);
--> statement-breakpoint
CREATE TABLE "payments" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"purchase_kind" "purchase_kind" NOT NULL,
	"purchase_id" uuid NOT NULL,
	"user_id" uuid,
	"amount_kurus" bigint NOT NULL,
	"status" "payment_status" NOT NULL,
	"token_hash" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	CONSTRAINT "payments_amount_check" CHECK ("payments"."amount_kurus" > 0)
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"payment_id" uuid NOT NULL,
	"amount_kurus" bigint NOT NULL,
	"status" "refund_status" NOT NULL,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_attempt_at" timestamp (3) with time zone NOT NULL,
	"error_code" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "refunds_reference_unique" UNIQUE("reference"),
	CONSTRAINT "refunds_paymentId_unique" UNIQUE("payment_id")
);
--> statement-breakpoint
CREATE TABLE "postal_code_revision" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "postal_codes" (
	"province" text NOT NULL,
	"district" text NOT NULL,
	"neighbourhood" text NOT NULL,
	"code" text NOT NULL,
	"sort_index" integer NOT NULL,
	"search_text" text NOT NULL,
	CONSTRAINT "postal_codes_province_district_neighbourhood_pk" PRIMARY KEY("province","district","neighbourhood"),
	CONSTRAINT "postal_codes_code_check" CHECK ("postal_codes"."code" ~ '^[0-9]{5}$')
);
--> statement-breakpoint
CREATE TABLE "saved_recipients" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"address" jsonb NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_texts" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"user_id" uuid NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_points" (
	"id" text PRIMARY KEY NOT NULL,
	"type" "service_point_type" NOT NULL,
	"name" text NOT NULL,
	"address_line" text NOT NULL,
	"postal_code" text NOT NULL,
	"district" text NOT NULL,
	"province" text NOT NULL,
	"lat" double precision NOT NULL,
	"lng" double precision NOT NULL,
	"opening_hours" jsonb NOT NULL,
	"is_listed" boolean DEFAULT true NOT NULL,
	"revision" bigserial NOT NULL,
	CONSTRAINT "service_points_coordinates" CHECK ("service_points"."lat" between -90 and 90 and "service_points"."lng" between -180 and 180)
);
--> statement-breakpoint
CREATE TABLE "basket_lines" (
	"user_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"qty" integer NOT NULL,
	"added_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "basket_lines_user_id_product_id_pk" PRIMARY KEY("user_id","product_id"),
	CONSTRAINT "basket_lines_qty_check" CHECK ("basket_lines"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "categories" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"parent_id" uuid,
	"name" jsonb NOT NULL,
	"sort_order" integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE "product_images" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "product_images_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"product_id" uuid NOT NULL,
	"thumbnail" "bytea" NOT NULL,
	"large" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"sequence_number" integer GENERATED ALWAYS AS IDENTITY (sequence name "products_sequence_number_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 2147483647 START WITH 1 CACHE 1),
	"category_id" uuid NOT NULL,
	"title" jsonb NOT NULL,
	"description" jsonb NOT NULL,
	"search_text" text NOT NULL,
	"price_kurus" bigint NOT NULL,
	"stock" integer NOT NULL,
	"is_listed" boolean NOT NULL,
	CONSTRAINT "products_stock_check" CHECK ("products"."stock" >= 0),
	CONSTRAINT "products_price_check" CHECK ("products"."price_kurus" > 0)
);
--> statement-breakpoint
CREATE TABLE "shop_order_lines" (
	"order_id" uuid NOT NULL,
	"product_id" uuid NOT NULL,
	"line_index" integer NOT NULL,
	"title" jsonb NOT NULL,
	"unit_price_kurus" bigint NOT NULL,
	"qty" integer NOT NULL,
	CONSTRAINT "shop_order_lines_order_id_product_id_pk" PRIMARY KEY("order_id","product_id"),
	CONSTRAINT "shop_order_lines_qty_check" CHECK ("shop_order_lines"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "shop_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"user_id" uuid,
	"status" "shop_order_status" NOT NULL,
	"address" jsonb,
	"shipping_kurus" bigint NOT NULL,
	"total_kurus" bigint NOT NULL,
	"terms_version" text NOT NULL,
	"payment_ref" text,
	"tracking_no" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"shipped_at" timestamp (3) with time zone,
	"delivered_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	CONSTRAINT "shop_orders_reference_unique" UNIQUE("reference")
);
--> statement-breakpoint
CREATE TABLE "telegrams" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"reference" text NOT NULL,
	"user_id" uuid,
	"is_account_deleted" boolean DEFAULT false NOT NULL,
	"sender_name" text NOT NULL,
	"sender_phone" text NOT NULL,
	"occasion" "telegram_occasion" NOT NULL,
	"text" text NOT NULL,
	"recipient" jsonb NOT NULL,
	"deliver_at" timestamp (3) with time zone NOT NULL,
	"fee_kurus" bigint NOT NULL,
	"payment_ref" text,
	"status" "telegram_status" DEFAULT 'pending_payment' NOT NULL,
	"failure_reason" "telegram_failure_reason",
	"created_at" timestamp (3) with time zone NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"dispatched_at" timestamp (3) with time zone,
	"closed_at" timestamp (3) with time zone,
	CONSTRAINT "telegrams_reference_unique" UNIQUE("reference"),
	CONSTRAINT "telegrams_payment_check" CHECK ("telegrams"."payment_ref" is not null or "telegrams"."status" in ('pending_payment', 'failed')),
	CONSTRAINT "telegrams_failure_reason_check" CHECK (("telegrams"."status" = 'failed') = ("telegrams"."failure_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "shipments" (
	"tracking_no" text PRIMARY KEY NOT NULL,
	"status" "shipment_status" DEFAULT 'unknown' NOT NULL,
	"last_update" timestamp (3) with time zone NOT NULL,
	"origin_country" text,
	"origin_province" text,
	"destination_country" text,
	"destination_province" text,
	"estimated_delivery_date" date
);
--> statement-breakpoint
CREATE TABLE "tracking_events" (
	"tracking_no" text NOT NULL,
	"time" timestamp (3) with time zone NOT NULL,
	"code" text NOT NULL,
	"place" text NOT NULL,
	"description" text,
	CONSTRAINT "tracking_events_tracking_no_time_code_pk" PRIMARY KEY("tracking_no","time","code")
);
--> statement-breakpoint
ALTER TABLE "idempotency_records" ADD CONSTRAINT "idempotency_records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "archive_entries" ADD CONSTRAINT "archive_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "archive_entries" ADD CONSTRAINT "archive_entries_tracking_no_shipments_tracking_no_fk" FOREIGN KEY ("tracking_no") REFERENCES "public"."shipments"("tracking_no") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "auth_tokens" ADD CONSTRAINT "auth_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "legacy_accounts" ADD CONSTRAINT "legacy_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "password_reset_tokens" ADD CONSTRAINT "password_reset_tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "verification_codes" ADD CONSTRAINT "verification_codes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "consignments" ADD CONSTRAINT "consignments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "locker_parcels" ADD CONSTRAINT "locker_parcels_locker_id_service_points_id_fk" FOREIGN KEY ("locker_id") REFERENCES "public"."service_points"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payments" ADD CONSTRAINT "payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_payment_id_payments_id_fk" FOREIGN KEY ("payment_id") REFERENCES "public"."payments"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_recipients" ADD CONSTRAINT "saved_recipients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_texts" ADD CONSTRAINT "saved_texts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "basket_lines" ADD CONSTRAINT "basket_lines_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "basket_lines" ADD CONSTRAINT "basket_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "categories" ADD CONSTRAINT "categories_parent_id_categories_id_fk" FOREIGN KEY ("parent_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "product_images" ADD CONSTRAINT "product_images_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "products" ADD CONSTRAINT "products_category_id_categories_id_fk" FOREIGN KEY ("category_id") REFERENCES "public"."categories"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_order_lines" ADD CONSTRAINT "shop_order_lines_order_id_shop_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."shop_orders"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_order_lines" ADD CONSTRAINT "shop_order_lines_product_id_products_id_fk" FOREIGN KEY ("product_id") REFERENCES "public"."products"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "shop_orders" ADD CONSTRAINT "shop_orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "telegrams" ADD CONSTRAINT "telegrams_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tracking_events" ADD CONSTRAINT "tracking_events_tracking_no_shipments_tracking_no_fk" FOREIGN KEY ("tracking_no") REFERENCES "public"."shipments"("tracking_no") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "idempotency_records_user_id_index" ON "idempotency_records" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "idempotency_records_created_at_index" ON "idempotency_records" USING btree ("created_at");--> statement-breakpoint
CREATE INDEX "archive_entries_tracking_no_index" ON "archive_entries" USING btree ("tracking_no");--> statement-breakpoint
CREATE INDEX "auth_tokens_user_id_index" ON "auth_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "auth_tokens_expires_at_index" ON "auth_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "legacy_accounts_user_id_index" ON "legacy_accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "password_reset_tokens_user_id_index" ON "password_reset_tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "password_reset_tokens_expires_at_index" ON "password_reset_tokens" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "verification_codes_expires_at_index" ON "verification_codes" USING btree ("expires_at");--> statement-breakpoint
CREATE INDEX "consignments_member_index" ON "consignments" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "consignments_expiry_index" ON "consignments" USING btree ("expires_at") WHERE "consignments"."closed_at" is null;--> statement-breakpoint
CREATE INDEX "consignments_pickup_index" ON "consignments" USING btree ("pickup_date","created_at","id") WHERE "consignments"."status" = 'submitted';--> statement-breakpoint
CREATE INDEX "locker_parcels_recipient_email_updated_at_index" ON "locker_parcels" USING btree ("recipient_email","updated_at");--> statement-breakpoint
CREATE INDEX "locker_parcels_expires_at_index" ON "locker_parcels" USING btree ("expires_at") WHERE "locker_parcels"."status" = 'ready';--> statement-breakpoint
CREATE UNIQUE INDEX "locker_parcels_locker_id_pickup_code_hash_index" ON "locker_parcels" USING btree ("locker_id","pickup_code_hash") WHERE "locker_parcels"."status" = 'ready';--> statement-breakpoint
CREATE INDEX "payments_purchase_id_index" ON "payments" USING btree ("purchase_id");--> statement-breakpoint
CREATE INDEX "payments_user_id_index" ON "payments" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "payments_next_check_at_index" ON "payments" USING btree ("next_check_at") WHERE "payments"."next_check_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_pending_per_purchase" ON "payments" USING btree ("purchase_id") WHERE "payments"."status" = 'pending';--> statement-breakpoint
CREATE UNIQUE INDEX "payments_one_paid_per_purchase" ON "payments" USING btree ("purchase_id") WHERE "payments"."status" = 'paid';--> statement-breakpoint
CREATE INDEX "refunds_due_index" ON "refunds" USING btree ("next_attempt_at") WHERE "refunds"."status" = 'pending';--> statement-breakpoint
CREATE INDEX "refunds_rejected_index" ON "refunds" USING btree ("created_at","id") WHERE "refunds"."status" = 'rejected';--> statement-breakpoint
CREATE INDEX "postal_codes_code_index" ON "postal_codes" USING btree ("code" collate "C","sort_index");--> statement-breakpoint
CREATE INDEX "postal_codes_prefix_index" ON "postal_codes" USING btree ("search_text" collate "C");--> statement-breakpoint
CREATE INDEX "postal_codes_trigram_index" ON "postal_codes" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "saved_recipients_user_id_index" ON "saved_recipients" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "saved_texts_user_id_index" ON "saved_texts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "service_points_revision_index" ON "service_points" USING btree ("revision");--> statement-breakpoint
CREATE INDEX "product_images_product_index" ON "product_images" USING btree ("product_id","sequence_number");--> statement-breakpoint
CREATE INDEX "products_newest_index" ON "products" USING btree ("sequence_number","id");--> statement-breakpoint
CREATE INDEX "products_price_index" ON "products" USING btree ("price_kurus","id");--> statement-breakpoint
CREATE INDEX "products_category_newest_index" ON "products" USING btree ("category_id","sequence_number","id");--> statement-breakpoint
CREATE INDEX "products_category_price_index" ON "products" USING btree ("category_id","price_kurus","id");--> statement-breakpoint
CREATE INDEX "products_search_index" ON "products" USING gin ("search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "shop_orders_user_index" ON "shop_orders" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "shop_orders_status_index" ON "shop_orders" USING btree ("status","created_at","id");--> statement-breakpoint
CREATE UNIQUE INDEX "shop_orders_one_pending_per_user_index" ON "shop_orders" USING btree ("user_id") WHERE "shop_orders"."status" = 'pending_payment';--> statement-breakpoint
CREATE INDEX "telegrams_member_index" ON "telegrams" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "telegrams_queue_index" ON "telegrams" USING btree ("status","deliver_at","id") WHERE "telegrams"."status" in ('paid', 'in_delivery');--> statement-breakpoint
CREATE INDEX "telegrams_unpaid_index" ON "telegrams" USING btree ("status","created_at") WHERE "telegrams"."payment_ref" is null;