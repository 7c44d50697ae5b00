import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../../data/services-context';
import type { ExportDirectory } from '../../ports/data-export-ports';

/** Exports are not encrypted, so their directories are deleted when the calling component unmounts. */
export function useExportDirectories() {
  const { createExportDirectory } = useServices();
  const directoriesRef = useRef<ExportDirectory[]>([]);
  const deleteDirectories = useCallback(() => {
    for (const directory of directoriesRef.current.splice(0)) directory.deleteFiles();
  }, []);
  useEffect(() => deleteDirectories, [deleteDirectories]);

  function createDirectory(): ExportDirectory {
    const directory = createExportDirectory();
    directoriesRef.current.push(directory);
    return directory;
  }

  return { createDirectory, deleteDirectories };
}
