"""Create images, their renditions and references, and social posts."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "images",
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("source_url", sa.Text(), nullable=False),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("next_attempt_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("last_error", sa.Text(), nullable=True),
        sa.Column("refused_host", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_images")),
    )
    op.create_index(
        op.f("ix_images_published_at"),
        "images",
        ["published_at"],
        unique=False,
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.create_table(
        "refused_image_hosts",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Text(collation="C"), nullable=False),
        sa.Column("host", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("kind", "item_id", "host", name=op.f("pk_refused_image_hosts")),
    )
    op.create_table(
        "social_posts",
        sa.Column("account", sa.Text(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.Column("id", sa.Text(collation="C"), nullable=False),
        sa.Column("image_id", sa.Text(collation="C"), nullable=True),
        sa.Column("published_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("withdrawn_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_social_posts")),
    )
    op.create_index(
        op.f("ix_social_posts_account_published_at_id"),
        "social_posts",
        ["account", "published_at", "id"],
        unique=False,
    )
    op.create_table(
        "image_references",
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("item_id", sa.Text(collation="C"), nullable=False),
        sa.Column("image_id", sa.Text(collation="C"), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"], ["images.id"], name=op.f("fk_image_references_image_id")
        ),
        sa.PrimaryKeyConstraint("kind", "item_id", "image_id", name=op.f("pk_image_references")),
    )
    op.create_index(
        op.f("ix_image_references_image_id"), "image_references", ["image_id"], unique=False
    )
    op.create_table(
        "image_renditions",
        sa.Column("image_id", sa.Text(collation="C"), nullable=False),
        sa.Column("max_width", sa.Integer(), nullable=False),
        sa.Column("media_type", sa.Text(), nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["image_id"],
            ["images.id"],
            name=op.f("fk_image_renditions_image_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("image_id", "max_width", name=op.f("pk_image_renditions")),
    )


def downgrade() -> None:
    op.drop_table("image_renditions")
    op.drop_index(op.f("ix_image_references_image_id"), table_name="image_references")
    op.drop_table("image_references")
    op.drop_index(op.f("ix_social_posts_account_published_at_id"), table_name="social_posts")
    op.drop_table("social_posts")
    op.drop_table("refused_image_hosts")
    op.drop_index(
        op.f("ix_images_published_at"),
        table_name="images",
        postgresql_where=sa.text("next_attempt_at IS NOT NULL"),
    )
    op.drop_table("images")
