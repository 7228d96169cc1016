/// Used by the Socket.IO adapter for events that exceed the size limit of NOTIFY.
model SocketAttachment {
  id        BigInt   @id @default(autoincrement())
  createdAt DateTime @default(now()) @map("created_at") @db.Timestamptz(3)
  payload   Bytes

  @@map("socket_io_attachments")
}
