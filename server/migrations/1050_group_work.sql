-- Shared by the transfers that were proposed together.
ALTER TABLE transfers ADD proposal_id uuid;

-- Why an invitation was cancelled. `ended` has several causes, and does not tell the partner which.
CREATE TYPE app.invitation_ending AS ENUM ('withdrawn', 'moved', 'expired', 'ended');
ALTER TABLE partner_requests ADD ending app.invitation_ending, ADD moved_from app.wall_clock;
CREATE INDEX unanswered ON partner_requests (proposed_at) WHERE state = 'pending';

ALTER TABLE users ADD turned_down boolean NOT NULL DEFAULT false;
