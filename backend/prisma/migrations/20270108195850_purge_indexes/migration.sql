-- CreateIndex
CREATE INDEX "chat_read_markers_user_id_idx" ON "chat_read_markers"("user_id");

-- CreateIndex
CREATE INDEX "sms_messages_mentioned_user_id_idx" ON "sms_messages"("mentioned_user_id");
