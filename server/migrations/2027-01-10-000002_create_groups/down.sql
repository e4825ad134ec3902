DROP TABLE meeting_points;
DROP TABLE group_maps;
DROP TABLE share_sessions;
DROP TABLE memberships;
DROP TABLE groups;
