export * from './Backdrop';
export * from './DoorScreen';
export * from './ListScreen';
export * from './Loaded';
export * from './RecordScreen';
export * from './Screen';
export * from './TableScreen';
