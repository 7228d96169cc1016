-- CreateEnum
CREATE TYPE "place_kind" AS ENUM ('town', 'locality', 'junction', 'station', 'stop', 'airport', 'office', 'landmark', 'street');

-- CreateTable
CREATE TABLE "place_imports" (
    "id" UUID NOT NULL,
    "region" TEXT NOT NULL,

    CONSTRAINT "place_imports_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "imported_places" (
    "import_id" UUID NOT NULL,
    "ordinal" INTEGER NOT NULL,
    "kind" "place_kind" NOT NULL,
    "label" TEXT NOT NULL,
    "hindi_label" TEXT,
    "aliases" TEXT[],
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "population" INTEGER,
    "can_stop" BOOLEAN NOT NULL,
    "boarding_town" TEXT,

    CONSTRAINT "imported_places_pkey" PRIMARY KEY ("import_id","ordinal")
);

-- CreateIndex
CREATE UNIQUE INDEX "place_imports_region_key" ON "place_imports"("region");

-- AddForeignKey
ALTER TABLE "imported_places" ADD CONSTRAINT "imported_places_import_id_fkey" FOREIGN KEY ("import_id") REFERENCES "place_imports"("id") ON DELETE CASCADE ON UPDATE CASCADE;
