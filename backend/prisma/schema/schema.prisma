// Timestamps have no database default, because every rule reads the injected clock.

generator client {
  provider = "prisma-client"
  output   = "../../src/generated/prisma"
}

// Types each Json column by the name in its `/// [Name]` comment. See src/lib/json-columns.ts.
generator json {
  provider = "prisma-json-types-generator"
}

datasource db {
  provider = "postgresql"
}
