"""Create categories, articles, videos, withdrawals and counts."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "categories",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("section", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("order", sa.Integer(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_categories")),
    )
    op.create_table(
        "count_buckets",
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Text(collation="C"), nullable=False),
        sa.Column("event_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("starts_at", "kind", "item_id", name=op.f("pk_count_buckets")),
    )
    op.create_table(
        "count_events",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Text(collation="C"), nullable=False),
        sa.Column("occurred_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_count_events")),
    )
    op.create_table(
        "item_counts",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Text(collation="C"), nullable=False),
        sa.Column("total_count", sa.BigInteger(), nullable=False),
        sa.Column("recent_count", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "item_id", name=op.f("pk_item_counts")),
    )
    op.create_index(
        op.f("ix_item_counts_kind_recent_count"),
        "item_counts",
        ["kind", "recent_count"],
        unique=False,
    )
    op.create_table(
        "withdrawals",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Text(collation="C"), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("was_public", sa.Boolean(), nullable=False),
        sa.Column("is_from_source", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "item_id", name=op.f("pk_withdrawals")),
    )
    op.create_index(
        op.f("ix_withdrawals_withdrawn_at"), "withdrawals", ["withdrawn_at"], unique=False
    )
    op.create_table(
        "articles",
        sa.Column("summary", sa.Text(), nullable=False),
        sa.Column("body_html", sa.Text(), nullable=False),
        sa.Column("image_alt", sa.Text(), nullable=True),
        sa.Column("correction_note", sa.Text(), nullable=True),
        sa.Column("is_excerpt", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Text(collation="C"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Text(collation="C"), nullable=True),
        sa.Column("share_url", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_articles_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_articles")),
    )
    op.create_index(
        op.f("ix_articles_category_id_published_at_id"),
        "articles",
        ["category_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_articles_lang_published_at_id"),
        "articles",
        ["lang", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_articles_search_vector"),
        "articles",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.create_table(
        "videos",
        sa.Column("description", sa.Text(), nullable=False),
        sa.Column("stream_url", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("category_id", sa.Text(collation="C"), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("image_id", sa.Text(collation="C"), nullable=True),
        sa.Column("share_url", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("search_vector", postgresql.TSVECTOR(), server_default="", nullable=False),
        sa.ForeignKeyConstraint(
            ["category_id"], ["categories.id"], name=op.f("fk_videos_category_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
    )
    op.create_index(
        op.f("ix_videos_category_id_published_at_id"),
        "videos",
        ["category_id", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_videos_lang_published_at_id"),
        "videos",
        ["lang", "published_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_videos_search_vector"),
        "videos",
        ["search_vector"],
        unique=False,
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )


def downgrade() -> None:
    op.drop_index(
        op.f("ix_videos_search_vector"),
        table_name="videos",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_videos_lang_published_at_id"), table_name="videos")
    op.drop_index(op.f("ix_videos_category_id_published_at_id"), table_name="videos")
    op.drop_table("videos")
    op.drop_index(
        op.f("ix_articles_search_vector"),
        table_name="articles",
        postgresql_using="gin",
        postgresql_with={"fastupdate": "off"},
    )
    op.drop_index(op.f("ix_articles_lang_published_at_id"), table_name="articles")
    op.drop_index(op.f("ix_articles_category_id_published_at_id"), table_name="articles")
    op.drop_table("articles")
    op.drop_index(op.f("ix_withdrawals_withdrawn_at"), table_name="withdrawals")
    op.drop_table("withdrawals")
    op.drop_index(op.f("ix_item_counts_kind_recent_count"), table_name="item_counts")
    op.drop_table("item_counts")
    op.drop_table("count_events")
    op.drop_table("count_buckets")
    op.drop_table("categories")
