export * from './History';
export * from './Profile';
export * from './Scan';
export * from './Today';
