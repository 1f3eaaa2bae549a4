"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.create_table(
        "address_point",
        sa.Column("street_name", sa.String(collation="C"), nullable=False),
        sa.Column("main_number", sa.Integer(), nullable=False),
        sa.Column("sub_number", sa.Integer(), nullable=False),
        sa.Column("number_prefix", sa.String(), nullable=False),
        sa.Column("district_code", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("road_key", sa.String(collation="C"), nullable=True),
        sa.Column("is_inferred", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint(
            "street_name", "main_number", "sub_number", "number_prefix", "district_code"
        ),
    )
    op.create_index(
        "address_point_road_key",
        "address_point",
        ["road_key"],
        unique=False,
        postgresql_where=sa.text("road_key IS NOT NULL"),
    )
    op.create_table(
        "address_point_change",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("import_run_id", sa.Integer(), nullable=False),
        sa.Column("street_name", sa.String(collation="C"), nullable=False),
        sa.Column("main_number", sa.Integer(), nullable=False),
        sa.Column("sub_number", sa.Integer(), nullable=False),
        sa.Column("number_prefix", sa.String(), nullable=False),
        sa.Column("district_code", sa.String(), nullable=False),
        sa.Column("new_lat", sa.Float(), nullable=False),
        sa.Column("new_lng", sa.Float(), nullable=False),
        sa.Column("old_lat", sa.Float(), nullable=True),
        sa.Column("old_lng", sa.Float(), nullable=True),
        sa.Column("was_inferred", sa.Boolean(), nullable=True),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "analytics_event",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("install_id", sa.Uuid(), nullable=False),
        sa.Column(
            "name",
            sa.Enum(
                "screen_viewed",
                "filter_changed",
                "search_submitted",
                "favorite_added",
                "source_opened",
                "load_failed",
                name="analytics_event_name_enum",
            ),
            nullable=False,
        ),
        sa.Column("screen", sa.String(), nullable=True),
        sa.Column("region_code", sa.String(), nullable=True),
        sa.Column(
            "received_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "dataset_revision",
        sa.Column("number", sa.Integer(), nullable=False),
        sa.Column("record_count", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("number"),
    )
    op.create_table(
        "draft",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column(
            "record_kind",
            sa.Enum("project", "line", "complex", name="record_kind_enum"),
            nullable=False,
        ),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("base_version", sa.Integer(), nullable=False),
        sa.Column("author", sa.String(), nullable=False),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column("review_note", sa.String(), nullable=True),
        sa.Column(
            "import_state",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_draft_record_id"), "draft", ["record_id"], unique=False)
    op.create_table(
        "import_run",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("format_name", sa.String(), nullable=False),
        sa.Column("file_name", sa.String(), nullable=False),
        sa.Column("author", sa.String(), nullable=False),
        sa.Column(
            "source", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "outcome_counts",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "missing_titles",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "absent_columns",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_table(
        "job_run",
        sa.Column(
            "name",
            sa.Enum(
                "region_counts",
                "change_feed",
                "analytics_retention",
                "daily_digest",
                name="job_name_enum",
            ),
            nullable=False,
        ),
        sa.Column("run_date", sa.Date(), nullable=False),
        sa.Column("error", sa.String(), nullable=True),
        sa.Column(
            "started_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("name", "run_date"),
    )
    op.create_table(
        "record",
        sa.Column(
            "kind", sa.Enum("project", "line", "complex", name="record_kind_enum"), nullable=False
        ),
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column("is_withdrawn", sa.Boolean(), nullable=False),
        sa.Column(
            "import_state",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.PrimaryKeyConstraint("kind", "id"),
    )
    op.create_table(
        "record_version",
        sa.Column(
            "record_kind",
            sa.Enum("project", "line", "complex", name="record_kind_enum"),
            nullable=False,
        ),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column(
            "payload", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("author", sa.String(), nullable=False),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column(
            "published_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("record_kind", "record_id", "version"),
    )
    op.create_table(
        "region",
        sa.Column("code", sa.String(length=10), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("label", sa.String(), nullable=False),
        sa.Column("parent_name", sa.String(), nullable=True),
        sa.Column(
            "level",
            sa.Enum("province", "city", "district", name="region_level_enum"),
            nullable=False,
        ),
        sa.Column("parent_code", sa.String(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("west", sa.Float(), nullable=False),
        sa.Column("south", sa.Float(), nullable=False),
        sa.Column("east", sa.Float(), nullable=False),
        sa.Column("north", sa.Float(), nullable=False),
        sa.ForeignKeyConstraint(
            ["parent_code"],
            ["region.code"],
        ),
        sa.PrimaryKeyConstraint("code"),
    )
    op.create_table(
        "change_event",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("project_id", sa.String(), nullable=False),
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "created",
                "stage",
                "target",
                "location",
                "source",
                "procedure",
                "status",
                name="change_kind_enum",
            ),
            nullable=False,
        ),
        sa.Column("text", sa.String(), nullable=False),
        sa.Column("at", sa.Date(), nullable=False),
        sa.Column(
            "old_value", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "new_value", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(
            ["region_code"],
            ["region.code"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_change_event_at"), "change_event", ["at"], unique=False)
    op.create_index(
        op.f("ix_change_event_project_id"), "change_event", ["project_id"], unique=False
    )
    op.create_geospatial_table(
        "complex",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=False),
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column("households", sa.Integer(), nullable=True),
        sa.Column("floor_area_ratio", sa.Float(), nullable=True),
        sa.Column("coverage_ratio", sa.Float(), nullable=True),
        sa.Column("completion_year", sa.Integer(), nullable=True),
        sa.Column(
            "point",
            Geometry(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
            ),
            sa.Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)", persisted=True),
            nullable=True,
        ),
        sa.CheckConstraint(
            "households > 0 AND floor_area_ratio > 0 AND coverage_ratio > 0",
            name="complex_missing_value_is_null",
        ),
        sa.ForeignKeyConstraint(
            ["region_code"],
            ["region.code"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_geospatial_index(
        "idx_complex_point",
        "complex",
        ["point"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_index(op.f("ix_complex_region_code"), "complex", ["region_code"], unique=False)
    op.create_table(
        "import_key",
        sa.Column("format_name", sa.String(), nullable=False),
        sa.Column("key", sa.String(), nullable=False),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["run_id"],
            ["import_run.id"],
        ),
        sa.PrimaryKeyConstraint("format_name", "key"),
    )
    op.create_table(
        "import_result",
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.Column("row_number", sa.Integer(), nullable=False),
        sa.Column(
            "outcome",
            sa.Enum(
                "created",
                "updated",
                "unchanged",
                "merged",
                "skipped",
                "rejected",
                name="outcome_enum",
            ),
            nullable=False,
        ),
        sa.Column("record_id", sa.String(), nullable=True),
        sa.Column("title", sa.String(), nullable=True),
        sa.Column("column_name", sa.String(), nullable=True),
        sa.Column("reason", sa.String(), nullable=True),
        sa.Column(
            "warnings", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "cells", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("draft_id", sa.Integer(), nullable=True),
        sa.ForeignKeyConstraint(["draft_id"], ["draft.id"], ondelete="SET NULL"),
        sa.ForeignKeyConstraint(["run_id"], ["import_run.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("run_id", "row_number"),
    )
    op.create_index(op.f("ix_import_result_draft_id"), "import_result", ["draft_id"], unique=False)
    op.create_table(
        "import_state_change",
        sa.Column("run_id", sa.Integer(), nullable=False),
        sa.Column("record_id", sa.String(), nullable=False),
        sa.Column(
            "record_kind",
            sa.Enum("project", "line", "complex", name="record_kind_enum"),
            nullable=False,
        ),
        sa.Column(
            "old_state", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "new_state", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.ForeignKeyConstraint(["run_id"], ["import_run.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("run_id", "record_id"),
    )
    op.create_table(
        "project",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("transport", "jobs", "infra", "housing", name="project_type_enum"),
            nullable=False,
        ),
        sa.Column(
            "subtype",
            sa.Enum(
                "rail",
                "road",
                "station",
                "interchange",
                "industrial_complex",
                "logistics_complex",
                "factory",
                "school",
                "park",
                "hospital",
                "cultural_facility",
                "public_office",
                "redevelopment",
                "reconstruction",
                "small_block",
                "remodeling",
                name="subtype_enum",
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(), nullable=False),
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("address", sa.String(), nullable=True),
        sa.Column("grade", sa.Enum("S", "A", "B", "C", name="grade_enum"), nullable=False),
        sa.Column(
            "size", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column(
            "facts", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "precision",
            sa.Enum("exact", "approximate", "unknown", name="precision_enum"),
            nullable=False,
        ),
        sa.Column("lat", sa.Float(), nullable=True),
        sa.Column("lng", sa.Float(), nullable=True),
        sa.Column("radius_m", sa.Integer(), nullable=True),
        sa.Column(
            "cluster_cell",
            sa.Integer(),
            sa.Computed("floor(lat * 16) * 360 * 16 + floor(lng * 16)", persisted=True),
            nullable=True,
        ),
        sa.Column(
            "current_stage",
            sa.Enum("planned", "confirmed", "construction", "completed", name="stage_name_enum"),
            nullable=False,
        ),
        sa.Column("planned_date", sa.Date(), nullable=True),
        sa.Column(
            "planned_date_precision",
            sa.Enum(
                "day", "month", "quarter", "half", "year", "upper_bound", name="date_precision_enum"
            ),
            nullable=True,
        ),
        sa.Column("planned_target_text", sa.String(), nullable=True),
        sa.Column("confirmed_date", sa.Date(), nullable=True),
        sa.Column(
            "confirmed_date_precision",
            sa.Enum(
                "day", "month", "quarter", "half", "year", "upper_bound", name="date_precision_enum"
            ),
            nullable=True,
        ),
        sa.Column("confirmed_target_text", sa.String(), nullable=True),
        sa.Column("construction_date", sa.Date(), nullable=True),
        sa.Column(
            "construction_date_precision",
            sa.Enum(
                "day", "month", "quarter", "half", "year", "upper_bound", name="date_precision_enum"
            ),
            nullable=True,
        ),
        sa.Column("construction_target_text", sa.String(), nullable=True),
        sa.Column("completed_date", sa.Date(), nullable=True),
        sa.Column(
            "completed_date_precision",
            sa.Enum(
                "day", "month", "quarter", "half", "year", "upper_bound", name="date_precision_enum"
            ),
            nullable=True,
        ),
        sa.Column("completed_target_text", sa.String(), nullable=True),
        sa.Column(
            "lifecycle_status",
            sa.Enum("active", "suspended", "cancelled", name="lifecycle_status_enum"),
            nullable=False,
        ),
        sa.Column("last_activity_at", sa.Date(), nullable=False),
        sa.Column("summary_json", sa.String(), nullable=False),
        sa.CheckConstraint(
            "(completed_date IS NULL) = (completed_date_precision IS NULL) AND CASE\nWHEN current_stage >= 'completed' THEN completed_date IS NOT NULL AND completed_target_text IS NULL\nELSE completed_date_precision IS DISTINCT FROM 'upper_bound' END",
            name="project_completed_stage",
        ),
        sa.CheckConstraint(
            "(confirmed_date IS NULL) = (confirmed_date_precision IS NULL) AND CASE\nWHEN current_stage >= 'confirmed' THEN confirmed_date IS NOT NULL AND confirmed_target_text IS NULL\nELSE confirmed_date_precision IS DISTINCT FROM 'upper_bound' END",
            name="project_confirmed_stage",
        ),
        sa.CheckConstraint(
            "(construction_date IS NULL) = (construction_date_precision IS NULL) AND CASE\nWHEN current_stage >= 'construction' THEN construction_date IS NOT NULL AND construction_target_text IS NULL\nELSE construction_date_precision IS DISTINCT FROM 'upper_bound' END",
            name="project_construction_stage",
        ),
        sa.CheckConstraint(
            "(planned_date IS NULL) = (planned_date_precision IS NULL) AND CASE\nWHEN current_stage >= 'planned' THEN planned_date IS NOT NULL AND planned_target_text IS NULL\nELSE planned_date_precision IS DISTINCT FROM 'upper_bound' END",
            name="project_planned_stage",
        ),
        sa.CheckConstraint(
            "CASE \"precision\"\nWHEN 'exact' THEN num_nulls(lat, lng) = 0 AND radius_m IS NULL\nWHEN 'approximate' THEN num_nulls(lat, lng, radius_m) = 0 AND radius_m > 0\nELSE num_nonnulls(lat, lng, radius_m) = 0 END",
            name="project_precision",
        ),
        sa.ForeignKeyConstraint(
            ["region_code"],
            ["region.code"],
        ),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(op.f("ix_project_region_code"), "project", ["region_code"], unique=False)
    op.create_index(
        "project_cluster",
        "project",
        ["cluster_cell"],
        unique=False,
        postgresql_include=[
            "id",
            "lat",
            "lng",
            "type",
            "subtype",
            "grade",
            "precision",
            "current_stage",
            "lifecycle_status",
        ],
    )
    op.create_index("project_completed_date", "project", ["completed_date", "id"], unique=False)
    op.create_index("project_confirmed_date", "project", ["confirmed_date", "id"], unique=False)
    op.create_index(
        "project_construction_date", "project", ["construction_date", "id"], unique=False
    )
    op.create_index(
        "project_unknown_location",
        "project",
        ["region_code"],
        unique=False,
        postgresql_where=sa.text("precision = 'unknown'"),
    )
    op.create_table(
        "region_count",
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("grade", sa.Enum("S", "A", "B", "C", name="grade_enum"), nullable=False),
        sa.Column(
            "stage",
            sa.Enum("planned", "confirmed", "construction", "completed", name="stage_name_enum"),
            nullable=False,
        ),
        sa.Column("project_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["region_code"],
            ["region.code"],
        ),
        sa.PrimaryKeyConstraint("region_code", "grade", "stage"),
    )
    op.create_geospatial_table(
        "line",
        sa.Column("id", sa.String(), nullable=False),
        sa.Column(
            "route",
            Geometry(
                geometry_type="MULTILINESTRING",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
                nullable=False,
            ),
            nullable=False,
        ),
        sa.Column("summary_json", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["id"], ["project.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_geospatial_index(
        "idx_line_route",
        "line",
        ["route"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_table(
        "procedure_step",
        sa.Column("project_id", sa.String(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.Column("name", sa.String(), nullable=False),
        sa.Column("started_at", sa.Date(), nullable=True),
        sa.Column("ended_at", sa.Date(), nullable=True),
        sa.Column("is_current", sa.Boolean(), nullable=False),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("project_id", "order"),
    )
    op.create_index(
        "procedure_step_one_current",
        "procedure_step",
        ["project_id"],
        unique=True,
        postgresql_where=sa.text("is_current"),
    )
    op.create_geospatial_table(
        "project_location",
        sa.Column("project_id", sa.String(), nullable=False),
        sa.Column("position", sa.Integer(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum("site", "station", "interchange", "route", name="location_kind_enum"),
            nullable=False,
        ),
        sa.Column("name", sa.String(), nullable=True),
        sa.Column("lat", sa.Float(), nullable=False),
        sa.Column("lng", sa.Float(), nullable=False),
        sa.Column(
            "precision",
            sa.Enum("exact", "approximate", "unknown", name="precision_enum"),
            nullable=False,
        ),
        sa.Column("radius_m", sa.Integer(), nullable=True),
        sa.Column(
            "stage",
            sa.Enum("planned", "confirmed", "construction", "completed", name="stage_name_enum"),
            nullable=True,
        ),
        sa.Column(
            "point",
            Geometry(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeomFromEWKT",
                name="geometry",
            ),
            sa.Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)", persisted=True),
            nullable=True,
        ),
        sa.CheckConstraint(
            "CASE \"precision\"\nWHEN 'exact' THEN num_nulls(lat, lng) = 0 AND radius_m IS NULL\nWHEN 'approximate' THEN num_nulls(lat, lng, radius_m) = 0 AND radius_m > 0\nELSE num_nonnulls(lat, lng, radius_m) = 0 END",
            name="project_location_precision",
        ),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("project_id", "position"),
    )
    op.create_geospatial_index(
        "idx_project_location_point",
        "project_location",
        ["point"],
        unique=False,
        postgresql_using="gist",
        postgresql_ops={},
    )
    op.create_table(
        "project_region",
        sa.Column("region_code", sa.String(), nullable=False),
        sa.Column("project_id", sa.String(), nullable=False),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(
            ["region_code"],
            ["region.code"],
        ),
        sa.PrimaryKeyConstraint("region_code", "project_id"),
    )
    op.create_index(
        op.f("ix_project_region_project_id"), "project_region", ["project_id"], unique=False
    )
    op.create_table(
        "search_entry",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("project_id", sa.String(), nullable=True),
        sa.Column("complex_id", sa.String(), nullable=True),
        sa.Column(
            "record_id",
            sa.String(collation="C"),
            sa.Computed("coalesce(project_id, complex_id)", persisted=True),
        ),
        sa.Column(
            "is_complex", sa.Boolean(), sa.Computed("complex_id IS NOT NULL", persisted=True)
        ),
        sa.Column("size_order", sa.Integer(), nullable=False),
        sa.Column("result_json", sa.String(), nullable=False),
        sa.Column("street_address", sa.String(), nullable=True),
        sa.Column("normalized_name", sa.String(), nullable=False),
        sa.Column("name_key", sa.String(), nullable=False),
        sa.Column("name_initials", sa.String(), nullable=False),
        sa.Column("context_key", sa.String(), nullable=False),
        sa.Column("ngrams", postgresql.ARRAY(sa.Integer()), nullable=False),
        sa.CheckConstraint(
            "num_nonnulls(project_id, complex_id) = 1", name="search_entry_one_record"
        ),
        sa.ForeignKeyConstraint(["complex_id"], ["complex.id"], ondelete="CASCADE"),
        sa.ForeignKeyConstraint(["project_id"], ["project.id"], ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("id"),
    )
    op.create_index(
        op.f("ix_search_entry_complex_id"), "search_entry", ["complex_id"], unique=False
    )
    op.create_index(
        op.f("ix_search_entry_project_id"), "search_entry", ["project_id"], unique=False
    )
    op.create_index(op.f("ix_search_entry_name_initials"), "search_entry", ["name_initials"])
    op.create_index(op.f("ix_search_entry_street_address"), "search_entry", ["street_address"])
    for name, expressions in [
        ("search_entry_size", []),
        ("search_entry_first_character", [sa.text('"left"(normalized_name, 1)')]),
        ("search_entry_first_initial", [sa.text('"left"(name_initials, 1)')]),
    ]:
        op.create_index(
            name,
            "search_entry",
            ["is_complex", *expressions, sa.text("size_order DESC"), "record_id", "id"],
            postgresql_include=["normalized_name", "name_initials"],
        )
    for name, condition in [
        ("search_entry_complex_ngrams", "is_complex"),
        ("search_entry_project_ngrams", "NOT is_complex"),
    ]:
        op.create_index(
            name,
            "search_entry",
            ["ngrams"],
            postgresql_using="gin",
            postgresql_where=sa.text(condition),
        )
