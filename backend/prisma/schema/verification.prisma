enum DocumentType {
  id
  selfie
  licence
  rc

  @@map("document_type")
}

enum DocumentStatus {
  pending
  approved
  rejected

  @@map("document_status")
}

/// A user has at most one document of each type, and one registration (`rc`) for each vehicle.
model VerificationDocument {
  id          String         @id @default(uuid(7)) @db.Uuid
  userId      String         @map("user_id") @db.Uuid
  type        DocumentType
  vehicleId   String?        @unique @map("vehicle_id") @db.Uuid
  status      DocumentStatus
  reason      String?
  /// Increases when the images change, or the details that a reviewer compares them with.
  revision    Int            @default(1)
  submittedAt DateTime       @map("submitted_at") @db.Timestamptz(3)
  decidedAt   DateTime?      @map("decided_at") @db.Timestamptz(3)

  user    User            @relation(fields: [userId], references: [id], onDelete: Cascade)
  vehicle Vehicle?        @relation(fields: [vehicleId], references: [id], onDelete: Cascade)
  images  DocumentImage[]

  @@index([userId])
  @@map("verification_documents")
}

model DocumentImage {
  id            String   @id @default(uuid(4)) @db.Uuid
  userId        String   @map("user_id") @db.Uuid
  /// Null from the upload until a document is submitted with this image.
  documentId    String?  @map("document_id") @db.Uuid
  /// The index of the document's side: 0 is the front.
  sideIndex     Int      @default(0) @map("side_index")
  encryptedJpeg Bytes    @map("encrypted_jpeg")
  uploadedAt    DateTime @map("uploaded_at") @db.Timestamptz(3)

  user     User                  @relation(fields: [userId], references: [id], onDelete: Cascade)
  document VerificationDocument? @relation(fields: [documentId], references: [id], onDelete: Cascade)

  @@index([documentId, uploadedAt])
  @@index([userId])
  @@map("document_images")
}
