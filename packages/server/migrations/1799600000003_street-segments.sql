-- Up Migration

CREATE TABLE street_segments (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  -- The FIPS code, or the shapefile's name when that name holds no code.
  county text NOT NULL,
  street text NOT NULL,
  house_range text,
  postcode text,
  -- In degrees: x is longitude, y is latitude.
  bounds box NOT NULL,
  -- In meters, with longitude scaled by the next column.
  centerline path NOT NULL,
  meters_per_longitude_degree double precision NOT NULL
);
CREATE INDEX ON street_segments USING gist (bounds);
CREATE INDEX ON street_segments (county);

-- Down Migration

DROP TABLE street_segments;
