-- AlterTable
ALTER TABLE "audit_entries" ADD COLUMN     "side_index" INTEGER;
