model Block {
  blockerId String   @map("blocker_id") @db.Uuid
  blockedId String   @map("blocked_id") @db.Uuid
  createdAt DateTime @map("created_at") @db.Timestamptz(3)

  blocker User @relation("blocker", fields: [blockerId], references: [id])
  blocked User @relation("blocked", fields: [blockedId], references: [id])

  @@id([blockerId, blockedId])
  @@index([blockerId, createdAt, blockedId])
  @@index([blockedId])
  @@map("blocks")
}
