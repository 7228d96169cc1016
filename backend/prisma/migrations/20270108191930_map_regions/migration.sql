-- CreateTable
CREATE TABLE "map_regions" (
    "id" UUID NOT NULL,
    "name" TEXT NOT NULL,
    "format_version" INTEGER NOT NULL,
    "road_km" DOUBLE PRECISION NOT NULL,
    "place_count" INTEGER NOT NULL,
    "imported_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "map_regions_pkey" PRIMARY KEY ("id")
);

-- CreateTable
CREATE TABLE "map_region_chunks" (
    "region_id" UUID NOT NULL,
    "ordinal" INTEGER NOT NULL,
    "content" BYTEA NOT NULL,

    CONSTRAINT "map_region_chunks_pkey" PRIMARY KEY ("region_id","ordinal")
);

-- CreateIndex
CREATE UNIQUE INDEX "map_regions_name_key" ON "map_regions"("name");

-- AddForeignKey
ALTER TABLE "map_region_chunks" ADD CONSTRAINT "map_region_chunks_region_id_fkey" FOREIGN KEY ("region_id") REFERENCES "map_regions"("id") ON DELETE CASCADE ON UPDATE CASCADE;
