import type * as Entities from '@ekraah/core/entities';
import type * as Geometry from '@ekraah/core/geometry';
import type * as Tracking from '@ekraah/core/tracking';

// prisma-json-types-generator resolves each `/// [Name]` comment of the schema in this namespace.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace PrismaJson {
    type NamedPoint = Geometry.NamedPoint;
    type NamedPoints = Geometry.NamedPoint[];
    type NoticeDetails = Entities.NoticeDetails;
    type NoticeKind = Entities.NoticeKind;
    type Outlier = Tracking.Outlier;
    type Preferences = Entities.Preferences;
    type Segment = Entities.Segment;
  }
}
