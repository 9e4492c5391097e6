import type { UploadReport } from '@fleet/core/imports/upload-report';
import type { FileView } from './file-view';
import { TripExportPreview } from './trip-export-preview';
import { TripExportResult } from './trip-export-result';

const fileViews: { [Report in UploadReport as Report['kind']]: FileView<Report> } = {
  trip_export: { noun: 'trip', Preview: TripExportPreview, Result: TripExportResult },
};

export const viewOf = ({ kind }: UploadReport): FileView<UploadReport> => fileViews[kind] as FileView<UploadReport>;
