-- CreateTable
CREATE TABLE "air_readings" (
    "station" TEXT NOT NULL,
    "measured_at" TIMESTAMPTZ(3) NOT NULL,
    "lat" DOUBLE PRECISION NOT NULL,
    "lng" DOUBLE PRECISION NOT NULL,
    "aqi" INTEGER NOT NULL,
    "imported_at" TIMESTAMPTZ(3) NOT NULL,

    CONSTRAINT "air_readings_pkey" PRIMARY KEY ("measured_at","station")
);
