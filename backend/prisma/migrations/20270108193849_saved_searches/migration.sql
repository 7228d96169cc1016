-- CreateEnum
CREATE TYPE "saved_search_kind" AS ENUM ('commute', 'alert');

-- CreateTable
CREATE TABLE "saved_searches" (
    "id" UUID NOT NULL,
    "user_id" UUID NOT NULL,
    "kind" "saved_search_kind" NOT NULL,
    "from" JSONB NOT NULL,
    "to" JSONB NOT NULL,
    "from_cell" INTEGER NOT NULL,
    "to_cell" INTEGER NOT NULL,
    "weekdays" INTEGER[],
    "depart_time" TEXT NOT NULL,
    "start_date" TEXT NOT NULL,
    "end_date" TEXT NOT NULL,
    "tolerance_min" INTEGER NOT NULL,
    "seat_count" INTEGER NOT NULL,
    "expires_at" TIMESTAMPTZ(3),

    CONSTRAINT "saved_searches_pkey" PRIMARY KEY ("id")
);

-- CreateIndex
CREATE INDEX "saved_searches_user_id_idx" ON "saved_searches"("user_id");

-- CreateIndex
CREATE INDEX "saved_searches_from_cell_to_cell_idx" ON "saved_searches"("from_cell", "to_cell");

-- CreateIndex
CREATE INDEX "saved_searches_expires_at_idx" ON "saved_searches"("expires_at");

-- AddForeignKey
ALTER TABLE "saved_searches" ADD CONSTRAINT "saved_searches_user_id_fkey" FOREIGN KEY ("user_id") REFERENCES "users"("id") ON DELETE RESTRICT ON UPDATE CASCADE;
