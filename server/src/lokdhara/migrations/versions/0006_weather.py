"""Create weather records."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "weather_records",
        sa.Column("city_id", sa.Text(collation="C"), nullable=False),
        sa.Column("report", postgresql.JSONB(), nullable=False),
        sa.Column("fetched_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("city_id", name=op.f("pk_weather_records")),
    )


def downgrade() -> None:
    op.drop_table("weather_records")
