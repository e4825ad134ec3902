DROP TABLE map_version_counters;
DROP TABLE map_areas;
DROP TABLE map_floors;
DROP TABLE map_documents;
DROP TABLE maps;
