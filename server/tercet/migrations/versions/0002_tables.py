"""Create the tables."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "attempt_counters",
        sa.Column("key", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("key", name=op.f("pk_attempt_counters")),
    )
    op.create_table(
        "idempotency_records",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("request_digest", sa.LargeBinary(), nullable=False),
        sa.Column("status_code", sa.Integer(), nullable=True),
        sa.Column("encrypted_body", sa.LargeBinary(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_idempotency_records")),
    )
    op.create_index(
        op.f("ix_idempotency_records_created_at"),
        "idempotency_records",
        ["created_at"],
        unique=False,
    )
    op.create_table(
        "organisations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("ods_code", sa.Text(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "paying",
                "amhpService",
                "both",
                name="organisationtype",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("forms_enabled", sa.Boolean(), nullable=False),
        sa.Column("is_second_factor_required", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_organisations")),
        sa.UniqueConstraint("ods_code", name=op.f("uq_organisations_ods_code")),
    )
    op.create_index(
        op.f("ix_organisations_name_id"), "organisations", ["name", "id"], unique=False
    )
    op.create_table(
        "postcode_districts",
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("area_name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("district", name=op.f("pk_postcode_districts")),
    )
    op.create_table(
        "postcode_editions",
        sa.Column("edition", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("edition", name=op.f("pk_postcode_editions")),
    )
    op.create_table(
        "postcodes",
        sa.Column("postcode", sa.Text(collation="C"), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("postcode", name=op.f("pk_postcodes")),
    )
    op.create_index(
        "ix_postcodes_point",
        "postcodes",
        [sa.literal_column("point(0.6 * lng, lat)")],
        unique=False,
        postgresql_using="gist",
    )
    op.create_table(
        "queued_emails",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("recipient", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("encrypted_body", sa.LargeBinary(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_queued_emails")),
    )
    op.create_index(
        op.f("ix_queued_emails_next_attempt_at"),
        "queued_emails",
        ["next_attempt_at"],
        unique=False,
    )
    op.create_table(
        "settlements",
        sa.Column("geonames_id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("geonames_id", name=op.f("pk_settlements")),
    )
    op.create_table(
        "hospitals",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("comparison_key", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("use_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_hospitals_org_id")
        ),
        sa.PrimaryKeyConstraint("org_id", "comparison_key", name=op.f("pk_hospitals")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "doctor", "amhp", "admin", name="role", native_enum=False, length=32
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                "suspended",
                "closed",
                name="userstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "folded_name",
            sa.Text(),
            sa.Computed("fold_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("email_confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("pending_email", sa.Text(), nullable=True),
        sa.Column(
            "muted_email_categories", postgresql.ARRAY(sa.Text()), nullable=False
        ),
        sa.Column("phones", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column(
            "second_factor_enabled_at", sa.DateTime(timezone=True), nullable=True
        ),
        sa.Column("verifying_org_id", sa.Uuid(), nullable=False),
        sa.Column("work_address", sa.Text(), nullable=True),
        sa.Column("acting_authority", sa.Text(), nullable=True),
        sa.Column("approving_authority", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["verifying_org_id"],
            ["organisations.id"],
            name=op.f("fk_users_verifying_org_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(
        op.f("ix_users_folded_name"),
        "users",
        ["folded_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"folded_name": "gin_trgm_ops"},
    )
    op.create_index(
        op.f("ix_users_verifying_org_id"), "users", ["verifying_org_id"], unique=False
    )
    op.create_table(
        "admin_invitations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("inviter_id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("token_digest", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["inviter_id"], ["users.id"], name=op.f("fk_admin_invitations_inviter_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_admin_invitations_org_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_admin_invitations")),
        sa.UniqueConstraint(
            "org_id", "email", name=op.f("uq_admin_invitations_org_id_email")
        ),
        sa.UniqueConstraint(
            "token_digest", name=op.f("uq_admin_invitations_token_digest")
        ),
    )
    op.create_table(
        "approval_reminders",
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column("expiry_date", sa.Date(), nullable=False),
        sa.Column("threshold_days", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["users.id"], name=op.f("fk_approval_reminders_doctor_id")
        ),
        sa.PrimaryKeyConstraint(
            "doctor_id",
            "expiry_date",
            "threshold_days",
            name=op.f("pk_approval_reminders"),
        ),
    )
    op.create_table(
        "assessments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("reference", sa.Text(), nullable=False),
        sa.Column("amhp_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "booking",
                "booked",
                "completed",
                "cancelled",
                name="assessmentstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("scheduled_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("duration_minutes", sa.Integer(), nullable=False),
        sa.Column("required_doctor_count", sa.Integer(), nullable=False),
        sa.Column("expertise", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("service_user_initials", sa.Text(), nullable=False),
        sa.Column("local_ref", sa.Text(), nullable=False),
        sa.Column("encrypted_meeting_details", sa.LargeBinary(), nullable=True),
        sa.Column(
            "holding_power",
            sa.Enum(
                "section135",
                "section136",
                "section5_2",
                "section5_4",
                name="holdingpower",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("holding_started_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("holding_extension_hours", sa.Integer(), nullable=True),
        sa.Column("deadline_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("deadline_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completion_reminder_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("first_requested_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("filled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "outcome",
            sa.Enum(
                "section2",
                "section3",
                "section4",
                "informalAdmission",
                "communitySupport",
                "noFurtherAction",
                "awaitingBed",
                "notPossible",
                "other",
                name="outcome",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("assessed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("suggested_payer_id", sa.Uuid(), nullable=True),
        sa.Column("encrypted_cancellation_reason", sa.LargeBinary(), nullable=True),
        sa.Column(
            "urgency_rank",
            sa.Double(),
            sa.Computed(
                "CASE\n    WHEN status IN ('completed', 'cancelled')\n        THEN 3e10 - date_part('epoch', scheduled_at AT TIME ZONE 'UTC')\n    WHEN deadline_at IS NULL\n        THEN 1e10 + date_part('epoch', scheduled_at AT TIME ZONE 'UTC')\n    ELSE date_part('epoch', deadline_at AT TIME ZONE 'UTC')\nEND",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["amhp_id"], ["users.id"], name=op.f("fk_assessments_amhp_id")
        ),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_assessments_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["suggested_payer_id"],
            ["organisations.id"],
            name=op.f("fk_assessments_suggested_payer_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_assessments")),
        sa.UniqueConstraint("reference", name=op.f("uq_assessments_reference")),
    )
    op.create_index(
        op.f("ix_assessments_amhp_id_urgency_rank_id"),
        "assessments",
        ["amhp_id", "urgency_rank", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assessments_completion_reminder_at"),
        "assessments",
        ["completion_reminder_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assessments_deadline_reminder_at"),
        "assessments",
        ["deadline_reminder_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assessments_org_id_amhp_id"),
        "assessments",
        ["org_id", "amhp_id"],
        unique=False,
        postgresql_include=["reference", "id"],
    )
    op.create_index(
        op.f("ix_assessments_org_id_first_requested_at"),
        "assessments",
        ["org_id", "first_requested_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assessments_org_id_status_completed_at"),
        "assessments",
        ["org_id", "status", "completed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_assessments_org_id_urgency_rank_id"),
        "assessments",
        ["org_id", "urgency_rank", "id"],
        unique=False,
    )
    op.create_table(
        "audit_entries",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("actor_id", sa.Uuid(), nullable=True),
        sa.Column("action", sa.Text(), nullable=False),
        sa.Column("entity", sa.Text(), nullable=False),
        sa.Column("entity_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=True),
        sa.Column("assessment_id", sa.Uuid(), nullable=True),
        sa.Column("details", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            sa.Identity(always=False),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["actor_id"], ["users.id"], name=op.f("fk_audit_entries_actor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_audit_entries")),
    )
    op.create_index(
        op.f("ix_audit_entries_actor_id_at_sequence_number"),
        "audit_entries",
        ["actor_id", "at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_assessment_id"),
        "audit_entries",
        ["assessment_id"],
        unique=False,
        postgresql_where=sa.text("assessment_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_audit_entries_entity_id"), "audit_entries", ["entity_id"], unique=False
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_actor_id"),
        "audit_entries",
        ["org_id", "actor_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_at_sequence_number"),
        "audit_entries",
        ["org_id", "at", "sequence_number"],
        unique=False,
    )
    op.create_index(
        op.f("ix_audit_entries_org_id_entity_at"),
        "audit_entries",
        ["org_id", "entity", "at"],
        unique=False,
    )
    op.create_table(
        "availability_slots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column("postcode", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("is_available_now", sa.Boolean(), nullable=False),
        sa.Column("recurrence_group_id", sa.Uuid(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "is_end_reminder_enabled",
            sa.Boolean(),
            server_default=sa.text("true"),
            nullable=False,
        ),
        postgresql.ExcludeConstraint(
            (sa.column("doctor_id"), "="),
            (sa.text('tstzrange(start, "end")'), "&&"),
            where=sa.text("NOT is_available_now"),
            deferrable="True",
            initially="DEFERRED",
            using="gist",
            name="ex_availability_slots_overlap",
        ),
        sa.CheckConstraint(
            '"end" > start AND "end" - start <= interval \'24 hours\'',
            name=op.f("ck_availability_slots_duration"),
        ),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["users.id"], name=op.f("fk_availability_slots_doctor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_availability_slots")),
    )
    op.create_index(
        op.f("ix_availability_slots_doctor_id_start"),
        "availability_slots",
        ["doctor_id", "start"],
        unique=False,
    )
    op.create_index(
        "ix_availability_slots_search",
        "availability_slots",
        ["start", "lat", "lng", "end"],
        unique=False,
        postgresql_include=["doctor_id"],
    )
    op.create_table(
        "devices",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("is_browser", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("token_serial", sa.Integer(), server_default="0", nullable=False),
        sa.Column("previous_token_serial", sa.Integer(), nullable=True),
        sa.Column("refreshed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_devices_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_devices")),
    )
    op.create_index(op.f("ix_devices_user_id"), "devices", ["user_id"], unique=False)
    op.create_table(
        "doctor_profiles",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("gmc_number", sa.Text(), nullable=False),
        sa.Column(
            "is_gmc_number_verified",
            sa.Boolean(),
            server_default="false",
            nullable=False,
        ),
        sa.Column("s12_expiry_date", sa.Date(), nullable=False),
        sa.Column("expertise", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("languages", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column(
            "gender",
            sa.Enum(
                "female",
                "male",
                "nonBinary",
                name="gender",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("base_postcode", sa.Text(), nullable=True),
        sa.Column("base_lat", sa.Double(), nullable=True),
        sa.Column("base_lng", sa.Double(), nullable=True),
        sa.Column("accepts_calls_without_slot", sa.Boolean(), nullable=False),
        sa.Column("share_live_location", sa.Boolean(), nullable=False),
        sa.Column("live_lat", sa.Double(), nullable=True),
        sa.Column("live_lng", sa.Double(), nullable=True),
        sa.Column("live_updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_doctor_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_doctor_profiles")),
    )
    op.create_index(
        op.f("ix_doctor_profiles_base_lat_base_lng"),
        "doctor_profiles",
        ["base_lat", "base_lng"],
        unique=False,
        postgresql_where=sa.text("accepts_calls_without_slot"),
        postgresql_include=["user_id"],
    )
    op.create_index(
        op.f("ix_doctor_profiles_expertise_languages_gender"),
        "doctor_profiles",
        ["expertise", "languages", "gender"],
        unique=False,
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_doctor_profiles_gmc_number"),
        "doctor_profiles",
        ["gmc_number"],
        unique=True,
        postgresql_where=sa.text("is_gmc_number_verified"),
    )
    op.create_index(
        op.f("ix_doctor_profiles_live_lat_live_lng"),
        "doctor_profiles",
        ["live_lat", "live_lng"],
        unique=False,
        postgresql_where=sa.text("live_lat IS NOT NULL"),
    )
    op.create_table(
        "leave_periods",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column("start", sa.DateTime(timezone=True), nullable=False),
        sa.Column("end", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "cleared_slots", postgresql.JSONB(astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["users.id"], name=op.f("fk_leave_periods_doctor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_leave_periods")),
    )
    op.create_index(
        op.f("ix_leave_periods_doctor_id"), "leave_periods", ["doctor_id"], unique=False
    )
    op.create_table(
        "memberships",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_memberships_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_memberships_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", "org_id", name=op.f("pk_memberships")),
    )
    op.create_index(
        op.f("ix_memberships_org_id"), "memberships", ["org_id"], unique=False
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("type", sa.Text(), nullable=False),
        sa.Column("target_path", sa.Text(), nullable=False),
        sa.Column("params", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("read", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        "ix_notifications_unread",
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where=sa.text("NOT read"),
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "profile_changes",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=True),
        sa.Column("gmc_number", sa.Text(), nullable=True),
        sa.Column("s12_expiry_date", sa.Date(), nullable=True),
        sa.Column("requested_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_profile_changes_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_profile_changes")),
    )
    op.create_table(
        "rate_schedules",
        sa.Column("org_id", sa.Uuid(), nullable=False),
        sa.Column("effective_from", sa.Date(), nullable=False),
        sa.Column("fee_rates", sa.JSON(), nullable=False),
        sa.Column("mileage_rate_pence", sa.Integer(), nullable=False),
        sa.Column("updated_by_id", sa.Uuid(), nullable=True),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["org_id"], ["organisations.id"], name=op.f("fk_rate_schedules_org_id")
        ),
        sa.ForeignKeyConstraint(
            ["updated_by_id"],
            ["users.id"],
            name=op.f("fk_rate_schedules_updated_by_id"),
        ),
        sa.PrimaryKeyConstraint(
            "org_id", "effective_from", name=op.f("pk_rate_schedules")
        ),
    )
    op.create_table(
        "second_factors",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_secret", sa.LargeBinary(), nullable=False),
        sa.Column("last_timecode", sa.Integer(), nullable=False),
        sa.Column("recovery_code_digests", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_second_factors_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_second_factors")),
    )
    op.create_table(
        "single_use_tokens",
        sa.Column("digest", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "passwordReset",
                "emailConfirmation",
                "formSignature",
                name="tokenpurpose",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_single_use_tokens_user_id")
        ),
        sa.PrimaryKeyConstraint("digest", name=op.f("pk_single_use_tokens")),
    )
    op.create_index(
        op.f("ix_single_use_tokens_user_id"),
        "single_use_tokens",
        ["user_id"],
        unique=False,
    )
    op.create_table(
        "verifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("admin_id", sa.Uuid(), nullable=False),
        sa.Column("checks", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("was_email_confirmed", sa.Boolean(), nullable=False),
        sa.Column("verified_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["admin_id"], ["users.id"], name=op.f("fk_verifications_admin_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_verifications_user_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verifications")),
    )
    op.create_index(
        op.f("ix_verifications_user_id"), "verifications", ["user_id"], unique=False
    )
    op.create_table(
        "bookings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "requested",
                "accepted",
                "declined",
                "cancelled",
                "expired",
                name="bookingstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_accepted_by_doctor", sa.Boolean(), nullable=False),
        sa.Column("is_agreed_by_phone", sa.Boolean(), nullable=False),
        sa.Column("is_awaiting_confirmation", sa.Boolean(), nullable=False),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "filled",
                "cancelledByAmhp",
                "withdrawn",
                "assessmentCancelled",
                "assessmentCompleted",
                "didNotAttend",
                "doctorUnavailable",
                "amhpUnavailable",
                name="cancellationreason",
                native_enum=False,
                length=32,
            ),
            nullable=True,
        ),
        sa.Column("encrypted_note", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("seen_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("responded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        postgresql.ExcludeConstraint(
            (sa.column("doctor_id"), "="),
            (sa.text("tstzrange(starts_at, ends_at)"), "&&"),
            where=sa.text("status = 'accepted'"),
            using="gist",
            name="ex_bookings_overlap",
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_bookings_assessment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["users.id"], name=op.f("fk_bookings_doctor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_bookings")),
    )
    op.create_index(
        op.f("ix_bookings_assessment_id"), "bookings", ["assessment_id"], unique=False
    )
    op.create_index(
        op.f("ix_bookings_doctor_id_starts_at"),
        "bookings",
        ["doctor_id", "starts_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_bookings_expires_at"),
        "bookings",
        ["expires_at"],
        unique=False,
        postgresql_where=sa.text("status = 'requested'"),
    )
    op.create_index(
        "uq_bookings_active",
        "bookings",
        ["assessment_id", "doctor_id"],
        unique=True,
        postgresql_where=sa.text("status IN ('requested', 'accepted')"),
    )
    op.create_table(
        "claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column(
            "number",
            sa.Integer(),
            sa.Identity(always=False, start=100001),
            nullable=False,
        ),
        sa.Column(
            "reference",
            sa.Text(),
            sa.Computed("'C-' || number::text", persisted=True),
            nullable=False,
        ),
        sa.Column("doctor_id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("paying_org_id", sa.Uuid(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "underReview",
                "approved",
                "rejected",
                "paid",
                name="claimstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "queue",
            sa.Enum(
                "toReview",
                "approved",
                "rejected",
                "paid",
                name="claimqueue",
                native_enum=False,
                length=32,
            ),
            sa.Computed(
                "CASE WHEN submitted_at IS NULL THEN NULL WHEN status IN ('submitted', 'underReview') THEN 'toReview' ELSE status END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("doctor_name", sa.Text(), nullable=False),
        sa.Column("gmc_number", sa.Text(), nullable=False),
        sa.Column("assessed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("fee_pence", sa.Integer(), nullable=False),
        sa.Column("mileage_rate_pence", sa.Integer(), nullable=False),
        sa.Column("fee_type", sa.Text(), nullable=False),
        sa.Column("mile_tenths", sa.Integer(), nullable=False),
        sa.Column("mileage_pence", sa.Integer(), nullable=False),
        sa.Column("expenses_pence", sa.Integer(), nullable=False),
        sa.Column("expenses_description", sa.Text(), server_default="", nullable=False),
        sa.Column("total_pence", sa.Integer(), nullable=False),
        sa.Column(
            "flags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("return_trip_miles", sa.Integer(), nullable=True),
        sa.Column("duplicate_reference", sa.Text(), nullable=True),
        sa.Column("submitted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("approved_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("approved_by_id", sa.Uuid(), nullable=True),
        sa.Column("paid_on", sa.Date(), nullable=True),
        sa.Column(
            "days_to_pay",
            sa.Integer(),
            sa.Computed(
                "CASE WHEN paid_on IS NOT NULL THEN greatest(0, paid_on - (submitted_at AT TIME ZONE 'Europe/London')::date) END",
                persisted=True,
            ),
            nullable=True,
        ),
        sa.Column("payment_reference", sa.Text(), nullable=True),
        sa.Column(
            "search_text",
            sa.Text(),
            sa.Computed(
                "fold_text('Dr. ' || doctor_name || ' GMC ' || gmc_number || ' C-' || number::text || ' ' || coalesce(payment_reference, ''))",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "mile_tenths BETWEEN 0 AND 5000", name=op.f("ck_claims_miles")
        ),
        sa.CheckConstraint(
            "total_pence = fee_pence + mileage_pence + expenses_pence",
            name=op.f("ck_claims_total"),
        ),
        sa.ForeignKeyConstraint(
            ["approved_by_id"], ["users.id"], name=op.f("fk_claims_approved_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_claims_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["users.id"], name=op.f("fk_claims_doctor_id")
        ),
        sa.ForeignKeyConstraint(
            ["paying_org_id"],
            ["organisations.id"],
            name=op.f("fk_claims_paying_org_id"),
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claims")),
        sa.UniqueConstraint(
            "doctor_id", "assessment_id", name=op.f("uq_claims_doctor_id_assessment_id")
        ),
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_assessed_at_number_paid_on"),
        "claims",
        ["paying_org_id", "assessed_at", "number", "paid_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_doctor_name_number_paid_on_assessed_at"),
        "claims",
        ["paying_org_id", "doctor_name", "number", "paid_on", "assessed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_paid_on_submitted_at"),
        "claims",
        ["paying_org_id", "paid_on", "submitted_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_queue_assessed_at_number_paid_on"),
        "claims",
        ["paying_org_id", "queue", "assessed_at", "number", "paid_on"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_queue_doctor_name_number_paid_on_assessed_at"),
        "claims",
        ["paying_org_id", "queue", "doctor_name", "number", "paid_on", "assessed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_queue_submitted_at_number_paid_on_assessed_at"),
        "claims",
        ["paying_org_id", "queue", "submitted_at", "number", "paid_on", "assessed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_queue_total_pence_number_paid_on_assessed_at"),
        "claims",
        ["paying_org_id", "queue", "total_pence", "number", "paid_on", "assessed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_search_text"),
        "claims",
        ["paying_org_id", "search_text"],
        unique=False,
        postgresql_ops={"search_text": "gin_trgm_ops"},
        postgresql_using="gin",
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_submitted_at_number_paid_on_assessed_at"),
        "claims",
        ["paying_org_id", "submitted_at", "number", "paid_on", "assessed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_claims_paying_org_id_total_pence_number_paid_on_assessed_at"),
        "claims",
        ["paying_org_id", "total_pence", "number", "paid_on", "assessed_at"],
        unique=False,
    )
    op.create_index(op.f("ix_claims_reference"), "claims", ["reference"], unique=False)
    op.create_table(
        "conversations",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=True),
        sa.Column("amhp_id", sa.Uuid(), nullable=True),
        sa.Column("doctor_id", sa.Uuid(), nullable=True),
        sa.Column("last_sequence", sa.Integer(), nullable=False),
        sa.CheckConstraint(
            "(amhp_id IS NULL) = (doctor_id IS NULL) AND (amhp_id IS NULL) <> (assessment_id IS NULL)",
            name=op.f("ck_conversations_subject"),
        ),
        sa.ForeignKeyConstraint(
            ["amhp_id"], ["users.id"], name=op.f("fk_conversations_amhp_id")
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"],
            ["assessments.id"],
            name=op.f("fk_conversations_assessment_id"),
        ),
        sa.ForeignKeyConstraint(
            ["doctor_id"], ["users.id"], name=op.f("fk_conversations_doctor_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_conversations")),
        sa.UniqueConstraint(
            "amhp_id", "doctor_id", name=op.f("uq_conversations_amhp_id_doctor_id")
        ),
        sa.UniqueConstraint(
            "assessment_id", name=op.f("uq_conversations_assessment_id")
        ),
    )
    op.create_index(
        op.f("ix_conversations_doctor_id"), "conversations", ["doctor_id"], unique=False
    )
    op.create_table(
        "forms",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("assessment_id", sa.Uuid(), nullable=False),
        sa.Column("creator_id", sa.Uuid(), nullable=False),
        sa.Column(
            "template_code",
            sa.Enum(
                "A2",
                "A3",
                "A4",
                "A6",
                "A7",
                "A8",
                name="templatecode",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "shared",
                "partiallySigned",
                "signed",
                "void",
                name="formstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("signer_ids", postgresql.ARRAY(sa.Uuid()), nullable=False),
        sa.Column("encrypted_fields", sa.LargeBinary(), nullable=False),
        sa.Column("encrypted_field_authors", sa.LargeBinary(), nullable=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "signed_wording", postgresql.JSONB(astext_type=sa.Text()), nullable=True
        ),
        sa.Column("pdf_path", sa.Text(), nullable=True),
        sa.Column("corrects_form_id", sa.Uuid(), nullable=True),
        sa.Column("superseded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("shared_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(status = 'signed') = (pdf_path IS NOT NULL)",
            name=op.f("ck_forms_signed_has_pdf"),
        ),
        sa.ForeignKeyConstraint(
            ["assessment_id"], ["assessments.id"], name=op.f("fk_forms_assessment_id")
        ),
        sa.ForeignKeyConstraint(
            ["corrects_form_id"], ["forms.id"], name=op.f("fk_forms_corrects_form_id")
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_forms_creator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_forms")),
    )
    op.create_index(
        op.f("ix_forms_assessment_id"), "forms", ["assessment_id"], unique=False
    )
    op.create_index(
        op.f("ix_forms_corrects_form_id"), "forms", ["corrects_form_id"], unique=False
    )
    op.create_index(
        "uq_forms_signed_correction",
        "forms",
        ["corrects_form_id"],
        unique=True,
        postgresql_where=sa.text("status = 'signed'"),
    )
    op.create_table(
        "claim_attachments",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_file_name", sa.LargeBinary(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("size_bytes", sa.Integer(), nullable=False),
        sa.Column("storage_path", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["claim_id"], ["claims.id"], name=op.f("fk_claim_attachments_claim_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_claim_attachments")),
    )
    op.create_index(
        op.f("ix_claim_attachments_claim_id"),
        "claim_attachments",
        ["claim_id"],
        unique=False,
    )
    op.create_table(
        "claim_events",
        sa.Column("claim_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "status",
            sa.Enum(
                "draft",
                "submitted",
                "underReview",
                "approved",
                "rejected",
                "paid",
                name="claimstatus",
                native_enum=False,
                length=32,
            ),
            nullable=False,
        ),
        sa.Column("at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("by_user_id", sa.Uuid(), nullable=False),
        sa.Column("paying_org_id", sa.Uuid(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("amounts", postgresql.JSONB(astext_type=sa.Text()), nullable=True),
        sa.ForeignKeyConstraint(
            ["by_user_id"], ["users.id"], name=op.f("fk_claim_events_by_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["claim_id"],
            ["claims.id"],
            name=op.f("fk_claim_events_claim_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["paying_org_id"],
            ["organisations.id"],
            name=op.f("fk_claim_events_paying_org_id"),
        ),
        sa.PrimaryKeyConstraint("claim_id", "version", name=op.f("pk_claim_events")),
    )
    op.create_table(
        "form_signatures",
        sa.Column("form_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("content_hash", sa.Text(), nullable=False),
        sa.Column("image_path", sa.Text(), nullable=False),
        sa.Column("signer_name", sa.Text(), nullable=False),
        sa.Column("is_section_12_approved", sa.Boolean(), nullable=False),
        sa.Column("signed_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["form_id"], ["forms.id"], name=op.f("fk_form_signatures_form_id")
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_form_signatures_user_id")
        ),
        sa.PrimaryKeyConstraint("form_id", "user_id", name=op.f("pk_form_signatures")),
    )
    op.create_index(
        op.f("ix_form_signatures_user_id"), "form_signatures", ["user_id"], unique=False
    )
    op.create_table(
        "messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.Column("sender_id", sa.Uuid(), nullable=False),
        sa.Column("encrypted_text", sa.LargeBinary(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_messages_conversation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["sender_id"], ["users.id"], name=op.f("fk_messages_sender_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_messages")),
        sa.UniqueConstraint(
            "conversation_id",
            "sequence",
            name=op.f("uq_messages_conversation_id_sequence"),
        ),
    )
    op.create_table(
        "read_markers",
        sa.Column("conversation_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["conversation_id"],
            ["conversations.id"],
            name=op.f("fk_read_markers_conversation_id"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_read_markers_user_id")
        ),
        sa.PrimaryKeyConstraint(
            "conversation_id", "user_id", name=op.f("pk_read_markers")
        ),
    )
